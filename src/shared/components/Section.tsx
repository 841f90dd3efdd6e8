import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  detail?: string;
  footer?: string;
  /** Each direct child is one row. */
  children: ReactNode;
}

export function Section({ title, detail, footer, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title && <SectionLabel title={title} detail={detail} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <Text variant="footnote" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
