import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/theme';

import { strings } from './strings';

export function LegalScreen({ page }: { page: 'privacy' | 'terms' }): ReactElement {
  const { title, summary, sections } = strings[page];
  return (
    <StackScreen title={title} parentHref="/settings">
      <Text variant="lead" weight="medium" style={styles.summary}>
        {summary}
      </Text>
      <Section>
        {sections.map((section) => (
          <View key={section.title} style={styles.section}>
            <Text role="heading" weight="bold">
              {section.title}
            </Text>
            <Text color="textSecondary">{section.body}</Text>
          </View>
        ))}
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs },
  section: { gap: spacing.xs, padding: spacing.lg },
});
