import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { iconSize, spacing } from '@/shared/theme';

import { strings } from '../strings';
import type { SyncStatus } from '../syncStatus';

interface TransferProgressProps {
  transfer: Extract<SyncStatus, { kind: 'downloading' | 'uploading' }>;
}

/** A download has a count but no bar, because the server gives no total. */
export function TransferProgress({ transfer }: TransferProgressProps): ReactElement {
  const caption =
    transfer.kind === 'uploading'
      ? strings.progress.uploaded(transfer.recordCount, transfer.totalCount)
      : strings.progress.downloaded(transfer.recordCount);

  return (
    <View style={styles.progress}>
      {transfer.kind === 'uploading' && (
        <ProgressBar
          progress={transfer.recordCount / transfer.totalCount}
          label={strings.status.uploading.title}
          valueText={caption}
        />
      )}
      <View style={styles.caption}>
        {transfer.kind === 'downloading' && <ActivityIndicator aria-hidden size={iconSize.sm} />}
        <Text weight="semibold" tabular style={styles.captionText}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  captionText: { flexShrink: 1 },
});
