import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { iconSize, spacing, useTheme } from '@/shared/theme';

import { strings } from './strings';

interface CodeStatusProps {
  isVerifying: boolean;
  isWrong: boolean;
}

/** The line below the code boxes. */
export function CodeStatus({ isVerifying, isWrong }: CodeStatusProps): ReactElement {
  const { colors } = useTheme();
  const result = isWrong ? strings.code.wrong : undefined;
  const message = isVerifying ? strings.code.verifying : result;
  useAnnouncement(message);

  return (
    <View style={styles.line}>
      {isVerifying && <ActivityIndicator aria-hidden size={iconSize.sm - 2} />}
      {isWrong && <CircleAlert size={iconSize.sm} color={colors.error} />}
      <Text variant="footnote" color={isWrong ? 'error' : 'textSecondary'} style={styles.message}>
        {message ?? strings.code.hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
