import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ModelThumbnail } from '@/components/library/ModelThumbnail';
import { LIGHT_PALETTE, RADIUS } from '@/config/designTokens';
import { PaletteContext } from '@/contexts/PaletteContext';
import type { Model } from '@/types/model';

export const TILE_SIZE = 52;

/** A thumbnail on a light tile, where dark furniture stays visible over a slate panel. */
export function ModelTile({ model }: { model: Model }): ReactElement {
  return (
    <PaletteContext value={LIGHT_PALETTE}>
      <ModelThumbnail model={model} style={styles.tile} />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT_PALETTE.inset,
  },
});
