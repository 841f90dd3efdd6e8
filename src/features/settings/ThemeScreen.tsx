import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSettings, useUpdateSettings } from '@/features/preferences/useSettings';
import { Card } from '@/shared/components/Card';
import { RadioMark } from '@/shared/components/RadioMark';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { playHaptic } from '@/shared/haptics';
import { createStyles, layout, radius, spacing } from '@/shared/theme';
import { THEME_NAMES } from '@/shared/theme/themeName';
import { THEMES } from '@/shared/theme/themes';

import { strings } from './strings';
import { ThemePreview } from './ThemePreview';

export function ThemeScreen(): ReactElement {
  const styles = useStyles();
  const { theme: selectedName } = useSettings();
  const updateSettings = useUpdateSettings();
  const { width, height } = useWindowDimensions();
  const portraitColumnCount = width > layout.sheetWidth ? 3 : 2;
  const columnCount = width > height ? THEME_NAMES.length : portraitColumnCount;

  return (
    <StackScreen title={strings.theme.title} parentHref="/settings" wide>
      <View role="radiogroup" aria-label={strings.theme.title} style={styles.grid}>
        {THEME_NAMES.map((name) => {
          const isSelected = name === selectedName;
          return (
            <View key={name} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Card
                role="radio"
                aria-label={strings.theme.names[name]}
                aria-checked={isSelected}
                onPress={() => {
                  playHaptic('selection');
                  updateSettings({ theme: name });
                }}
                style={[styles.card, isSelected && styles.selectedCard]}
              >
                <View aria-hidden style={styles.preview}>
                  <ThemePreview theme={THEMES[name]} />
                </View>
                <View style={styles.caption}>
                  <Text
                    weight="semibold"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.name}
                  >
                    {strings.theme.names[name]}
                  </Text>
                  <RadioMark isSelected={isSelected} />
                </View>
              </Card>
            </View>
          );
        })}
      </View>
    </StackScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  card: { padding: spacing.xs, borderWidth: 2, borderColor: colors.card },
  selectedCard: { borderColor: colors.focusAccent },
  preview: { aspectRatio: 160 / 180, borderRadius: radius.control - 2, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.xs,
  },
  name: { flex: 1 },
}));
