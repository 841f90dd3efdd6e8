import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getDayRange } from '@/features/sessions/dayRange';
import { getEndTime } from '@/features/sessions/session';
import { Chip } from '@/shared/components/Chip';
import { FormTextField } from '@/shared/components/FormTextField';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { formatSpokenDuration } from '@/shared/format/duration';
import { useToday } from '@/shared/hooks/useToday';
import { useServices } from '@/shared/services/services';
import { spacing } from '@/shared/theme';

import { strings } from '../strings';
import { floorToMinute, isEndInFuture, limitStartTime, resolveTiming } from './entryRules';
import { formatEndTime } from './formatTimeSpan';
import type { TimingProps } from './TimingNotice';

const MINUTE_PRESETS = ['15', '25', '45', '60', '90'];

export function TimingFields({ form, session }: TimingProps): ReactElement {
  const { control, setValue } = form;
  const { clock, DateTimePicker } = useServices();
  const today = useToday();
  const [isStartChosen, setIsStartChosen] = useState(session !== undefined);
  const { field: startField } = useController({
    control,
    name: 'startedAt',
    // `TimingNotice` shows this error.
    rules: { validate: (_startedAt, values) => !isEndInFuture(values, clock.now(), session) },
  });
  const minutes = useWatch({ control, name: 'minutes' });
  const timing = resolveTiming({ startedAt: startField.value, minutes }, session);
  const pickerProps = {
    value: startField.value,
    onChange(time: number): void {
      setIsStartChosen(true);
      startField.onChange(floorToMinute(time));
    },
  };

  /** A new entry's suggested start moves back to fit its minutes; a chosen start never moves. */
  function adjustSuggestedStart(): void {
    if (!isStartChosen) setValue('startedAt', limitStartTime(form.getValues(), clock.now()));
  }

  return (
    <>
      <Section>
        <Row
          title={strings.form.date}
          icon={Calendar}
          trailing={
            <DateTimePicker
              {...pickerProps}
              mode="date"
              maximum={getDayRange(today).end - 1}
              accessibilityLabel={strings.form.date}
            />
          }
        />
        <Row
          title={strings.form.start}
          icon={Clock}
          trailing={
            <DateTimePicker {...pickerProps} mode="time" accessibilityLabel={strings.form.start} />
          }
        />
      </Section>
      <View style={styles.minutes}>
        <FormTextField
          control={control}
          name="minutes"
          rules={{
            validate: (_minutes, formValues) =>
              resolveTiming(formValues, session) !== null || strings.form.minutesError,
            onChange: adjustSuggestedStart,
          }}
          label={strings.form.minutes}
          trailing={
            timing && (
              <Text variant="footnote" color="textSecondary" style={styles.endTime}>
                {strings.form.endsAt(formatEndTime(timing.startedAt, getEndTime(timing)))}
              </Text>
            )
          }
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
        {!session && (
          <View style={styles.presets}>
            {MINUTE_PRESETS.map((preset) => (
              <Chip
                key={preset}
                label={preset}
                accessibilityLabel={formatSpokenDuration(Number(preset))}
                selected={preset === minutes}
                onPress={() => {
                  setValue('minutes', preset, { shouldDirty: true, shouldValidate: true });
                  adjustSuggestedStart();
                }}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  minutes: { gap: spacing.sm },
  endTime: { maxWidth: '65%', paddingRight: 14 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
