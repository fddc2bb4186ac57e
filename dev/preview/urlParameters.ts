// The address bar holds the scenario, also when the app runs inside the phone frame's iframe.

export function getUrlParameters(): URLSearchParams {
  return new URLSearchParams(window.parent.location.search);
}

/** Null removes the parameter. */
export function setUrlParameter(name: string, value: string | null): void {
  const url = new URL(window.parent.location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  window.parent.history.replaceState(null, '', url);
}
