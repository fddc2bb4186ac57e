import type { ReactElement } from 'react';

import { ModelTile, TILE_SIZE } from '@/components/ar/ModelTile';
import { IconTile } from '@/components/ui/IconTile';
import type { Model } from '@/types/model';

/** The model's thumbnail, or a question mark if the model is missing. */
export function ItemTile({ model }: { model: Model | undefined }): ReactElement {
  return model ? (
    <ModelTile model={model} />
  ) : (
    <IconTile icon="help" hue="warning" size={TILE_SIZE} />
  );
}
