import { AppError } from '@/utils/appError';

export const USER_DETAIL_BY_USDZ_DEFECT = {
  empty: 'The file is empty. Download or export it again.',
  notUsdz: "Its name ends in .usdz, but it isn't a USDZ file.",
  incomplete: 'The file is incomplete. Its download may have stopped early.',
  compressed: "It was zipped with compression, which USDZ doesn't allow. Export it again as USDZ.",
  corrupt: 'The file is damaged. Download or export it again.',
  noGeometry: 'The file has no 3D shape in it.',
};

export type UsdzDefect = keyof typeof USER_DETAIL_BY_USDZ_DEFECT;

export function createUsdzError(defect: UsdzDefect, message: string): AppError {
  return new AppError('unreadableModel', message, {
    userDetail: USER_DETAIL_BY_USDZ_DEFECT[defect],
  });
}
