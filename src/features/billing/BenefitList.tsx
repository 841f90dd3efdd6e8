import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import History from 'lucide-react-native/icons/history';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Palette from 'lucide-react-native/icons/palette';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/shared/components/IconTile';
import { Text } from '@/shared/components/Text';
import { iconSize, spacing, useTheme } from '@/shared/theme';

import { strings } from './strings';

const BENEFITS = [
  { icon: Grid3x3, ...strings.benefits.insights },
  { icon: Tags, ...strings.benefits.tags },
  { icon: History, ...strings.benefits.history },
  { icon: FileDown, ...strings.benefits.export },
  { icon: LockKeyhole, ...strings.benefits.sync },
  { icon: Palette, ...strings.benefits.themes },
];
/** At the default font size. */
const MIN_CELL_WIDTH = 120;

export function BenefitList({ isUnlocked = false }: { isUnlocked?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, subtitle }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile icon={icon} size={38} />
          <View style={styles.labels}>
            <Text weight="semibold">{title}</Text>
            <Text variant="footnote" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {isUnlocked && <Check size={iconSize.md} color={colors.breakAccent} />}
        </View>
      ))}
    </View>
  );
}

/** Titles only, in two columns, for a window that is too short for `BenefitList`. */
export function BenefitGrid(): ReactElement {
  const { colors } = useTheme();
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {BENEFITS.map(({ icon: Icon, title }) => (
        <View key={title} style={[styles.cell, { minWidth }]}>
          <Icon size={iconSize.md} color={colors.focusAccent} />
          <Text variant="footnote" weight="semibold" style={styles.labels}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-around',
    gap: spacing.sm,
  },
  cell: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
