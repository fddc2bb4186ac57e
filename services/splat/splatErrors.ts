import { AppError } from '@/utils/appError';

const USER_DETAIL_BY_CAUSE = {
  damaged: 'This file is damaged. Export it again and retry.',
  empty: 'This file has no splats in it.',
  mesh: 'This PLY file is a mesh, not a Gaussian splat. Convert it to USDZ to import it.',
  notPly: "This isn't a PLY file, although its name ends in .ply.",
  notSplat: "This isn't a splat file, although its name ends in .splat.",
  plyNamedSplat: 'This is a PLY file. Rename it to end in .ply, then import it again.',
  pointCloud: 'This PLY file is a point cloud. Export your scan as a Gaussian splat instead.',
  truncated: 'This file is incomplete. Download or export it again.',
  unreadableCache: "This scene's stored copy can't be read. Delete it and import it again.",
  unsupportedLayout: "Roomtack can't read this kind of splat file. Export it as a standard PLY.",
};

export type SplatErrorCause = keyof typeof USER_DETAIL_BY_CAUSE;

export function createSplatError(cause: SplatErrorCause, message: string): AppError {
  return new AppError('unreadableModel', message, { userDetail: USER_DETAIL_BY_CAUSE[cause] });
}
