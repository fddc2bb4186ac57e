import escapeHtml from 'escape-html';

import {
  BASELINE_OFFSET,
  FONT_SIZE,
  type PathStyle,
  PICTURE_SIZE,
  type Shape,
} from '../drawing/shapes';
import type { ViewBox } from '../viewport';

function formatPathStyle(style: PathStyle): string {
  return Object.entries(style)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');
}

function formatShape(shape: Shape): string {
  switch (shape.kind) {
    case 'path':
      return `<path d="${shape.pathData}" ${formatPathStyle(shape.style)}/>`;
    case 'picture':
      return `<use href="#model-${shape.modelId}" transform="${shape.transform}"/>`;
    case 'text': {
      const attributes = `y="${BASELINE_OFFSET}" transform="${shape.transform}" fill="${shape.color}"`;
      return `<text ${attributes}>${escapeHtml(shape.text)}</text>`;
    }
  }
}

/** `topViewUris` maps model ids to data URIs. Each is embedded once, however many items use it. */
export function createSvgMarkup(
  shapes: Shape[],
  viewBox: ViewBox,
  topViewUris: Map<string, string>,
): string {
  const size = `width="${PICTURE_SIZE}" height="${PICTURE_SIZE}" preserveAspectRatio="none"`;
  const images = [...topViewUris].map(
    ([id, uri]) => `<image id="model-${id}" ${size} href="${uri}"/>`,
  );
  return `<svg viewBox="${viewBox.join(' ')}" fill="none" font-size="${FONT_SIZE}" text-anchor="middle">
<defs>${images.join('\n')}</defs>
${shapes.map(formatShape).join('\n')}
</svg>`;
}
