import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayRange } from '@/features/sessions/dayRange';
import { Chip } from '@/shared/components/Chip';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useToday } from '@/shared/hooks/useToday';
import { useServices } from '@/shared/services/services';
import { spacing } from '@/shared/theme';
import type { TimeRange } from '@/shared/time';

import { PERIOD_PRESETS, setFirstDay, setLastDay, type ExportPeriod } from './exportPeriod';
import { strings } from './strings';

interface PeriodFieldsProps {
  period: ExportPeriod;
  /** The days that `period` stands for. */
  range: TimeRange;
  onChange(period: ExportPeriod): void;
}

export function PeriodFields({ period, range, onChange }: PeriodFieldsProps): ReactElement {
  const { DateTimePicker } = useServices();
  const maximum = Math.max(getDayRange(useToday()).end, range.end) - 1;

  return (
    <View>
      <SectionLabel title={strings.period} />
      <View style={styles.presets}>
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={strings.presets[preset]}
            selected={preset === period}
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
      <Section>
        <Row
          title={strings.from}
          trailing={
            <DateTimePicker
              mode="date"
              value={range.start}
              maximum={maximum}
              accessibilityLabel={strings.from}
              onChange={(day) => onChange(setFirstDay(range, day))}
            />
          }
        />
        <Row
          title={strings.to}
          trailing={
            <DateTimePicker
              mode="date"
              value={getDayRange(range.end - 1).start}
              maximum={maximum}
              accessibilityLabel={strings.to}
              onChange={(day) => onChange(setLastDay(range, day))}
            />
          }
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginBottom: spacing.md,
  },
});
