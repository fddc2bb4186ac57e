import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CapturePager } from '@/components/captures/CapturePager';
import { CaptureToolbar } from '@/components/captures/CaptureToolbar';
import { CameraPalette } from '@/components/ui/CameraPalette';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TitleBar } from '@/components/ui/TitleBar';
import { Typography } from '@/components/ui/Typography';
import { useCaptures, useSpace } from '@/hooks/useStoredData';
import type { RootScreenProps } from '@/types/navigation';
import { formatRelativeDate, formatTimeOfDay } from '@/utils/dates';
import { clampNumber } from '@/utils/numbers';

export function CaptureViewerScreen({
  navigation,
  route,
}: RootScreenProps<'CaptureViewer'>): ReactElement | null {
  const captures = useCaptures();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(() =>
    captures.findIndex(({ id }) => id === route.params.captureId),
  );
  // Deleting the last page leaves `pageIndex` past the end.
  const visibleIndex = clampNumber(pageIndex, 0, captures.length - 1);
  const capture = captures.at(visibleIndex);
  const space = useSpace(capture?.spaceId);

  useEffect(() => {
    if (captures.length === 0) navigation.goBack();
  }, [captures.length, navigation]);

  if (!capture) return null;
  return (
    <CameraPalette>
      <StatusBar style="light" />
      <ScreenFrame>
        <TitleBar
          title={space?.name ?? (capture.type === 'photo' ? 'Photo' : 'Video')}
          subtitle={`${formatRelativeDate(capture.createdAt)} · ${formatTimeOfDay(capture.createdAt)}`}
          onBack={navigation.goBack}
        >
          <Typography variant="footnote" tone="secondaryText">
            {`${visibleIndex + 1} of ${captures.length}`}
          </Typography>
        </TitleBar>
        <View style={[styles.body, { paddingBottom: insets.bottom }]}>
          <CapturePager
            captures={captures}
            visibleIndex={visibleIndex}
            onVisibleIndexChange={setPageIndex}
          />
          <CaptureToolbar captures={[capture]} />
        </View>
      </ScreenFrame>
    </CameraPalette>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
