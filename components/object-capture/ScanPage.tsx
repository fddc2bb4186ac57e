import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TitleBar } from '@/components/ui/TitleBar';
import { GUTTER, SPACING } from '@/config/designTokens';

interface ScanPageProps {
  title: string;
  onClose(): void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of each phase that has no camera image. */
export function ScanPage({ title, onClose, footer, children }: ScanPageProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <ScreenFrame>
      <TitleBar title={title} onBack={onClose} />
      <ScrollView
        tabIndex={0}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
