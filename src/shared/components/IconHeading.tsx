import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '@/shared/theme';

import { IconTile } from './IconTile';
import { Text } from './Text';
import type { IconComponent } from './types';

/** In a shorter window the artwork would push the main action off the screen. */
const MIN_HEIGHT_FOR_ARTWORK = 700;

interface IconHeadingProps {
  icon?: IconComponent;
  /** Shown instead of an icon. */
  illustration?: ReactElement;
  title: string;
  message: string;
  /** Shown in bold below `message`. */
  emphasis?: string;
  tone?: Tone;
}

export function IconHeading({
  icon,
  illustration,
  title,
  message,
  emphasis,
  tone,
}: IconHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  const artwork = icon ? <IconTile icon={icon} tone={tone} size={64} /> : illustration;
  return (
    <View style={styles.heading}>
      {height >= MIN_HEIGHT_FOR_ARTWORK && artwork}
      <View style={styles.labels}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <View>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
          {emphasis && (
            <Text weight="semibold" align="center">
              {emphasis}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg },
  labels: { width: '100%', maxWidth: 340, gap: spacing.sm },
});
