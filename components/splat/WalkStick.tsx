import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { GestureSurface } from '@/components/ui/GestureSurface';
import { Icon } from '@/components/ui/Icon';
import { CAMERA_PALETTE, MIN_TOUCH_TARGET, RADIUS, SHADOW, SPACING } from '@/config/designTokens';
import type { ImmersiveSession, StickDeflection } from '@/stores/splat/immersiveSession';
import type { ScreenPoint } from '@/types/geometry';

const STICK_SIZE = 92;
const KNOB_TRAVEL = 30;
const STEP_DURATION_SECONDS = 0.5;
const CENTERED_DEFLECTION: StickDeflection = { right: 0, forward: 0 };
const ARROW_ANGLES = ['0deg', '90deg', '180deg', '270deg'];

function getDeflection({ x, y }: ScreenPoint): StickDeflection {
  const right = x - STICK_SIZE / 2;
  const forward = STICK_SIZE / 2 - y;
  const divisor = Math.max(Math.hypot(right, forward), KNOB_TRAVEL);
  return { right: right / divisor, forward: forward / divisor };
}

export function WalkStick({ session }: { session: ImmersiveSession }): ReactElement {
  const knobDeflection = useSharedValue(CENTERED_DEFLECTION);
  const knobStyle = useAnimatedStyle(() => {
    const { right, forward } = knobDeflection.get();
    return {
      transform: [{ translateX: right * KNOB_TRAVEL }, { translateY: -forward * KNOB_TRAVEL }],
    };
  });

  const gesture = useMemo(() => {
    function setDeflection(deflection: StickDeflection | null): void {
      knobDeflection.set(deflection ?? CENTERED_DEFLECTION);
      session.setStickDeflection(deflection);
    }
    return Gesture.Pan()
      .withTestId('splat-stick')
      .runOnJS(true)
      .minDistance(0)
      .onBegin((point) => setDeflection(getDeflection(point)))
      .onUpdate((point) => setDeflection(getDeflection(point)))
      .onFinalize(() => setDeflection(null));
  }, [session, knobDeflection]);

  const walkStep = (right: number, forward: number): void =>
    session.walkForDuration({ right, forward }, STEP_DURATION_SECONDS);
  const actions = {
    'Step forward': () => walkStep(0, 1),
    'Step back': () => walkStep(0, -1),
    'Step left': () => walkStep(-1, 0),
    'Step right': () => walkStep(1, 0),
  };

  return (
    <GestureSurface label="Walk" gesture={gesture} actions={actions} style={styles.base}>
      {ARROW_ANGLES.map((rotate) => (
        <View key={rotate} style={[styles.arrow, { transform: [{ rotate }] }]}>
          <Icon name="chevron-up" size={14} color={CAMERA_PALETTE.secondaryText} />
        </View>
      ))}
      <Animated.View style={[styles.knob, knobStyle]}>
        <Icon name="walk" color={CAMERA_PALETTE.onFill} />
      </Animated.View>
    </GestureSurface>
  );
}

const styles = StyleSheet.create({
  base: {
    width: STICK_SIZE,
    height: STICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: CAMERA_PALETTE.divider,
    backgroundColor: CAMERA_PALETTE.card,
  },
  arrow: { ...StyleSheet.absoluteFill, alignItems: 'center', paddingTop: SPACING.xxs },
  knob: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_PALETTE.accentFill,
    boxShadow: SHADOW.floating,
  },
});
