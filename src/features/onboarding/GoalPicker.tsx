import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SETTING_LIMITS } from '@/features/preferences/settings';
import { useSettings } from '@/features/preferences/useSettings';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { formatDuration, formatSpokenDuration } from '@/shared/format/duration';
import { layout, radius, spacing, useTheme } from '@/shared/theme';

import { strings } from './strings';

const { min, max } = SETTING_LIMITS.dailyGoalMin;
const STEP_MIN = 5;
const PRESET_MINUTES = [60, 120, 180, 240];

interface GoalPickerProps {
  goalMin: number;
  onChange(goalMin: number): void;
}

export function GoalPicker({ goalMin, onChange }: GoalPickerProps): ReactElement {
  const { colors } = useTheme();
  const { focusMin } = useSettings();
  const text = strings.goal;

  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <IconButton
          icon={Minus}
          variant="tinted"
          label={text.decrease}
          disabled={goalMin <= min}
          onPress={() => onChange(goalMin - STEP_MIN)}
        />
        <Text
          variant="display"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-label={formatSpokenDuration(goalMin)}
          style={styles.value}
        >
          {formatDuration(goalMin)}
        </Text>
        <IconButton
          icon={Plus}
          variant="tinted"
          label={text.increase}
          disabled={goalMin >= max}
          onPress={() => onChange(goalMin + STEP_MIN)}
        />
      </View>
      <Text color="textSecondary" align="center">
        {text.sessionEstimate(Math.ceil(goalMin / focusMin))}
      </Text>
      <Slider
        accessibilityLabel={text.label}
        accessibilityValue={{ text: formatSpokenDuration(goalMin) }}
        minimumValue={min}
        maximumValue={max}
        step={STEP_MIN}
        value={goalMin}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.focusAccent}
        maximumTrackTintColor={colors.inputBackground}
        thumbTintColor={colors.focusAccent}
        style={styles.slider}
      />
      <View style={styles.presets}>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            accessibilityLabel={formatSpokenDuration(minutes)}
            surface="card"
            selected={minutes === goalMin}
            onPress={() => onChange(minutes)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', gap: spacing.xs, padding: spacing.xl, borderRadius: radius.sheet },
  readout: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  slider: { height: layout.minTarget },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
