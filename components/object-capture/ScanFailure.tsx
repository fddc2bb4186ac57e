import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hasErrorCode } from '@/utils/appError';
import { describeError, type UserMessage } from '@/utils/errorMessages';
import { ScanPage } from './ScanPage';

const SCAN_FAILURE_MESSAGE: UserMessage = {
  title: "That scan didn't work",
  detail: 'Try more light, move more slowly and keep the whole object in view.',
};

interface ScanFailureProps {
  error: unknown;
  onRetry(): void;
  onClose(): void;
}

export function ScanFailure({ error, onRetry, onClose }: ScanFailureProps): ReactElement {
  const isStorageFailure = hasErrorCode(error, 'insufficientStorage');
  const { title, detail } = isStorageFailure ? describeError(error) : SCAN_FAILURE_MESSAGE;
  useAnnouncement(title);
  return (
    <ScanPage
      title="Scan an object"
      onClose={onClose}
      footer={<ActionButton label="Try again" icon="refresh" onPress={onRetry} />}
    >
      <View style={styles.content}>
        <EmptyState
          icon={isStorageFailure ? 'server' : 'scan'}
          hue="warning"
          title={title}
          message={`Nothing from this scan was kept. ${detail}`}
        />
      </View>
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
