import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Typography } from './Typography';

const SLIDE_DURATION_MS = 240;
const DRAG_ACTIVATION_POINTS = 8;
const DISMISS_DISTANCE_POINTS = 80;

interface SheetPanelProps {
  title: string;
  onClose(): void;
  /**
   * 'content' fits the children, and pads and scrolls them. 'tall' takes most of the screen and
   * leaves padding, scrolling and the bottom inset to the children.
   */
  height?: 'content' | 'tall';
  children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  height = 'content',
  children,
}: SheetPanelProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const slideOffset = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: slideOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_POINTS)
    .onUpdate(({ translationY }) => slideOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      slideOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE_POINTS) onClose();
    });
  const isTall = height === 'tall';

  // An `entering` animation ends at the frame from mount, which is under an autofocused keyboard.
  useEffect(() => slideOffset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [slideOffset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.xs }]}
    >
      <Animated.View
        exiting={SlideOutDown.duration(SLIDE_DURATION_MS)}
        style={[styles.frame, isTall && styles.tallFrame]}
      >
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: isTall ? palette.screen : palette.card },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: palette.divider }]} />
              <View style={styles.header}>
                <Typography role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </Typography>
                <IconButton
                  icon="close"
                  label="Close"
                  fill={isTall ? 'card' : 'inset'}
                  onPress={() => onClose()}
                />
              </View>
            </View>
          </GestureDetector>
          {isTall ? (
            children
          ) : (
            <FormScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
            >
              {children}
            </FormScrollView>
          )}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet. Its children mount at the app's root while it is open, so they see only the root's
 * contexts, and receive new props one render late: keep a text field's state inside them.
 */
export function Sheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { isOpen: boolean }): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Portal>
      <ModalLayer kind="sheet" label={panelProps.title} onDismiss={panelProps.onClose}>
        <SheetPanel {...panelProps} />
      </ModalLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 },
  tallFrame: { height: '92%' },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xxs },
});
