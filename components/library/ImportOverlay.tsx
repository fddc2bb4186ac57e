export function ImportOverlay(): null {
  return null;
}
