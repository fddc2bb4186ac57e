import type { ScreenPoint, ViewSize } from '@/types/geometry';

export function getViewCenter({ width, height }: ViewSize): ScreenPoint {
  return { x: width / 2, y: height / 2 };
}
