import { strToU8 } from 'fflate';

/** The content of the media files that stand-ins write without a renderer. */
export const FILE_SIGNATURES = {
  jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  png: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a),
  mp4: strToU8('\0\0\0\x0cftypmp42'),
};
