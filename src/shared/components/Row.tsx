import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PremiumBadge } from './PremiumBadge';
import { RowContent, type RowContentProps } from './RowContent';
import { strings } from './strings';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps extends RowContentProps {
  value?: string;
  onPress?(): unknown;
  /** Replaces `value` with the Premium label. */
  locked?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  value,
  onPress,
  locked,
  chevron = onPress !== undefined,
  disabled,
  accessibilityLabel,
  trailing,
  ...contentProps
}: RowProps): ReactElement {
  const content = (
    <RowContent
      {...contentProps}
      chevron={chevron}
      trailing={
        (locked || value || trailing) && (
          <>
            {locked && <PremiumBadge />}
            {!locked && value && (
              <Text color="textSecondary" style={styles.value}>
                {value}
              </Text>
            )}
            {trailing}
          </>
        )
      }
    />
  );
  if (!onPress) return content;

  const labelParts = [contentProps.title, contentProps.subtitle, locked ? strings.premium : value];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? labelParts.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
