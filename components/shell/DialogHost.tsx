import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SHADOW, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { useStores } from '@/hooks/useStores';

export function DialogHost(): ReactElement | null {
  const { queue, closeDialog } = useStore(useStores().dialogStore);
  const palette = usePalette();
  const isOpen = queue.length > 0;

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  const { title, message, actions } = queue[0];
  return (
    <ModalLayer kind="dialog" label={title} onDismiss={() => closeDialog(null)}>
      <View style={styles.container}>
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[styles.dialog, { backgroundColor: palette.card }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Typography role="heading" variant="heading" isCentered>
              {title}
            </Typography>
            <Typography tone="secondaryText" isCentered style={styles.message}>
              {message}
            </Typography>
            {actions.map(({ id, label, variant }) => (
              <ActionButton
                key={id}
                label={label}
                variant={variant}
                onPress={() => closeDialog(id)}
              />
            ))}
          </ScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  content: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.lg },
  message: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
