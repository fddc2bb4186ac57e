import type { KeyValueStore } from '@/types/keyValueStore';

// The key exists while a capture has temporary files, so at startup it proves a kill mid-capture.
const CAPTURE_MARKER_KEY = 'objectCaptureInProgress';

export function writeCaptureMarker(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.setItem(CAPTURE_MARKER_KEY, 'true');
}

/** Resolves with whether the marker existed. */
export async function removeCaptureMarker(keyValueStore: KeyValueStore): Promise<boolean> {
  if ((await keyValueStore.getItem(CAPTURE_MARKER_KEY)) === null) return false;
  await keyValueStore.removeItem(CAPTURE_MARKER_KEY);
  return true;
}
