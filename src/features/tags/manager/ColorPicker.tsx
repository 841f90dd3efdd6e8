import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { playHaptic } from '@/shared/haptics';
import { iconSize, layout, radius, spacing, useTheme } from '@/shared/theme';

import { strings } from '../strings';
import { TAG_COLORS } from '../tag';

interface ColorPickerProps {
  value: string;
  onChange(color: string): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="footnote" weight="semibold" color="textSecondary" style={styles.label}>
        {strings.editor.color}
      </Text>
      <Card role="radiogroup" aria-label={strings.editor.color} style={styles.grid}>
        {TAG_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={strings.editor.colorNames[color]}
            aria-checked={color === value}
            onPress={() => {
              playHaptic('selection');
              onChange(color);
            }}
            style={styles.target}
          >
            <View style={[styles.ring, { borderColor: color === value ? color : colors.card }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && (
                  <Check size={iconSize.md} color={colors.card} strokeWidth={3} />
                )}
              </View>
            </View>
          </Touchable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  target: { width: '20%', alignItems: 'center', paddingVertical: spacing.xs },
  ring: {
    width: layout.minTarget,
    height: layout.minTarget,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.capsule,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.capsule },
});
