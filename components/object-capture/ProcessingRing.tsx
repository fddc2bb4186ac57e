import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

import { VASE_HEIGHT, VASE_OUTLINE } from './vaseOutline';

const SIZE = 200;
const STROKE_WIDTH = 10;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const VASE_MARGIN = (SIZE - VASE_HEIGHT) / 2;
const VASE_TRANSFORM = `translate(${SIZE / 2} ${SIZE - VASE_MARGIN})`;
const RING_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, strokeWidth: STROKE_WIDTH };

/** A ring around a vase; both fill as `fraction` goes from 0 to 1. */
export function ProcessingRing({ fraction }: { fraction: number }): ReactElement {
  const { accent, orange, card, divider } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Building your model"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING_PROPS} fill={card} stroke={divider} />
        <Circle
          {...RING_PROPS}
          fill="none"
          stroke={accent.icon}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
        />
        <Path
          d={VASE_OUTLINE}
          transform={VASE_TRANSFORM}
          fill={orange.tint}
          stroke={orange.icon}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="1 5"
        />
      </Svg>
      <View style={[styles.fillClip, { height: VASE_MARGIN + fraction * VASE_HEIGHT }]}>
        <Svg width={SIZE} height={SIZE} style={styles.fill}>
          <Path
            d={VASE_OUTLINE}
            transform={VASE_TRANSFORM}
            fill={orange.icon}
            stroke={orange.icon}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fillClip: { position: 'absolute', bottom: 0, width: SIZE, overflow: 'hidden' },
  fill: { position: 'absolute', bottom: 0 },
});
