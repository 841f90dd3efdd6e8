import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionRow } from '@/features/sessions/SessionRow';
import { useDaySessions } from '@/features/sessions/useDaySessions';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/shared/hooks/useToday';
import { spacing } from '@/shared/theme';

import { strings } from '../strings';

export function TodaySessions(): ReactElement | null {
  const { data: sessions } = useDaySessions(useToday());
  if (!sessions) return null;

  return (
    <View style={styles.container}>
      <Section title={strings.today.title}>
        {sessions.length > 0 ? (
          sessions.map((session) => <SessionRow key={session.id} session={session} />)
        ) : (
          <Text color="textSecondary" align="center" style={styles.empty}>
            {strings.today.empty}
          </Text>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  empty: { padding: spacing.xxl },
});
