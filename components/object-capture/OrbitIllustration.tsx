import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { RADIUS } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { VASE_HEIGHT, VASE_OUTLINE } from './vaseOutline';

/** A phone on its orbit around a vase. */
export function OrbitIllustration(): ReactElement {
  const { accent, orange, card, text, onFill } = usePalette();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: accent.tint }]}>
      <Svg width="100%" height="100%" viewBox="0 0 340 200">
        <Ellipse cx={170} cy={146} rx={70} ry={16} fill={accent.icon} opacity={0.18} />
        <G fill="none" stroke={accent.icon} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M42 142a128 34 0 1 1 226 22" strokeWidth={3} strokeDasharray="1 9" />
          <Path d="M42 142a128 34 0 0 0 180 31M212 166l11 7-9 9" strokeWidth={4} />
        </G>
        <Circle cx={42} cy={142} r={6} fill={accent.icon} />
        <Path d="M252 112L176 26v122z" fill={accent.icon} opacity={0.14} />
        <G transform="translate(170 148)">
          <Path d={VASE_OUTLINE} fill={orange.icon} />
          <G fill="none" stroke={onFill} strokeWidth={3} opacity={0.75}>
            <Path d="M-36-52q36 12 72 0M-37-42q37 12 74 0" />
          </G>
          <Ellipse
            cy={-VASE_HEIGHT}
            rx={14}
            ry={3.5}
            fill={orange.tint}
            stroke={orange.icon}
            strokeWidth={2}
          />
        </G>
        <G transform="translate(268 138) rotate(8)">
          <Rect
            x={-23}
            y={-42}
            width={46}
            height={84}
            rx={10}
            fill={card}
            stroke={text}
            strokeWidth={3.5}
          />
          <Rect x={-6} y={-36} width={12} height={3.5} rx={1.75} fill={text} />
          <Path d={VASE_OUTLINE} fill={orange.icon} transform="translate(0 20) scale(0.33)" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.7, borderRadius: RADIUS.card },
});
