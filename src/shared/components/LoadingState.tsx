import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '@/shared/theme';

import { strings } from './strings';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={strings.loading} size={28} />
      {message && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxxl,
  },
});
