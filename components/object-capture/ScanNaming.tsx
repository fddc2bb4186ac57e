import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { NameForm } from '@/components/ui/NameForm';
import { Panel } from '@/components/ui/Panel';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/designTokens';
import { useSettings } from '@/hooks/useStoredData';
import type { CapturedObject } from '@/services/object-capture/captureObject';
import { formatByteCount } from '@/utils/formatting';
import { getNameLengthError } from '@/utils/names';
import { formatDimensions } from '@/utils/units';
import { ScanPage } from './ScanPage';

/** Leaves room for the form above the keyboard on an 844-point screen. */
const PICTURE_SIZE = 152;

interface ScanNamingProps {
  capturedObject: CapturedObject;
  onSave(modelName: string): Promise<void>;
  onClose(): void;
}

export function ScanNaming({ capturedObject, onSave, onClose }: ScanNamingProps): ReactElement {
  const { units } = useSettings();
  const { stagedModel, thumbnailDataUri } = capturedObject;
  const dimensions = formatDimensions(stagedModel.boundsMeters, units);
  return (
    <ScanPage title="Name your model" onClose={onClose}>
      <Panel style={styles.card}>
        {thumbnailDataUri === null ? (
          <IconTile icon="cube" hue="orange" size={PICTURE_SIZE} />
        ) : (
          <Image
            source={{ uri: thumbnailDataUri }}
            accessible
            accessibilityLabel="Your scanned model"
            cachePolicy="none"
            contentFit="contain"
            style={styles.picture}
          />
        )}
        <Typography variant="footnote" tone="secondaryText" isCentered>
          {`${dimensions} · ${formatByteCount(stagedModel.fileSizeBytes)}`}
        </Typography>
      </Panel>
      <NameForm
        initialName="My object"
        submitLabel="Add to Captured"
        getNameError={getNameLengthError}
        onSubmit={onSave}
      />
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.control },
});
