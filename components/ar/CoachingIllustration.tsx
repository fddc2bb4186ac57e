import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { CAMERA_PALETTE, TOAST_BACKGROUND } from '@/config/designTokens';

const WIDTH = 200;
const HEIGHT = 124;
const SWEEP_DURATION_MS = 3600;
const SWEEP_DISTANCE_POINTS = 38;
const SWEEP_TILT_DEGREES = 7;

/** Rows get wider and their dots larger towards the viewer. */
const SURFACE_DOTS = [0, 1, 2, 3].flatMap((rowIndex) =>
  [-3, -2, -1, 0, 1, 2, 3].map((columnIndex) => ({
    cx: WIDTH / 2 + columnIndex * (15.5 + rowIndex * 3),
    cy: 20 + rowIndex * (12 + rowIndex),
    rx: 1.8 + rowIndex * 0.4,
    ry: 1.1 + rowIndex * 0.3,
  })),
);

/** A phone that sweeps over a surface. */
export function CoachingIllustration(): ReactElement {
  const { accent, text } = CAMERA_PALETTE;
  const phase = useSharedValue(0);
  const phoneStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.sin(phase.get()) * SWEEP_DISTANCE_POINTS },
      { rotate: `${Math.sin(phase.get()) * SWEEP_TILT_DEGREES}deg` },
    ],
  }));

  useEffect(() => {
    const sweep = withTiming(2 * Math.PI, { duration: SWEEP_DURATION_MS, easing: Easing.linear });
    phase.set(withRepeat(sweep, -1));
  }, [phase]);

  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M50 8H150Q155 8 158 13L193 72Q197 80 188 80H12Q3 80 7 72L42 13Q45 8 50 8Z"
          fill={accent.tint}
          stroke={accent.icon}
          strokeWidth={2}
        />
        {SURFACE_DOTS.map((dot) => (
          <Ellipse key={`${dot.cx},${dot.cy}`} {...dot} fill={accent.text} />
        ))}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, phoneStyle]}>
        <Svg width={WIDTH} height={HEIGHT} strokeLinecap="round" strokeLinejoin="round">
          <Rect
            x={78}
            y={40}
            width={44}
            height={80}
            rx={10}
            fill={TOAST_BACKGROUND}
            stroke={text}
            strokeWidth={3}
          />
          <Path d="M95 48H105" stroke={text} strokeWidth={3} />
          <Path
            d="M100 69L111 75V87L100 93L89 87V75ZM89 75L100 81L111 75M100 81V93"
            fill="none"
            stroke={accent.icon}
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: WIDTH, height: HEIGHT },
});
