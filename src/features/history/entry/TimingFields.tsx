import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getDayRange } from '@/features/sessions/dayRange';
import { getEndTime, type Session } from '@/features/sessions/session';
import { Banner } from '@/shared/components/Banner';
import { Chip } from '@/shared/components/Chip';
import { FormTextField } from '@/shared/components/FormTextField';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { formatSpokenDuration } from '@/shared/format/duration';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useToday } from '@/shared/hooks/useToday';
import { useServices } from '@/shared/services/services';
import { spacing } from '@/shared/theme';

import { strings } from '../strings';
import { useHistoryStart } from '../useHistoryStart';
import {
  floorToMinute,
  isEndInFuture,
  isTimingChanged,
  resolveTiming,
  type EntryValues,
} from './entryRules';
import { formatEndTime } from './formatTimeSpan';
import { OverlapWarning } from './OverlapWarning';

interface TimingFieldsProps {
  form: UseFormReturn<EntryValues>;
  /** The session being edited. */
  session?: Session;
}

const MINUTE_PRESETS = ['15', '25', '45', '60', '90'];

export function TimingFields({ form, session }: TimingFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { clock, DateTimePicker } = useServices();
  const today = useToday();
  const historyStart = useHistoryStart();
  const { field: startField } = useController({
    control,
    name: 'startedAt',
    rules: { validate: (_startedAt, values) => !isEndInFuture(values, clock.now(), session) },
  });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const minutes = useWatch({ control, name: 'minutes' });
  const values = { startedAt: startField.value, minutes };
  const timing = resolveTiming(values, session);
  const isInFuture = useClockValue((now) => isEndInFuture(values, now, session));
  const pickerProps = {
    value: startField.value,
    onChange: (time: number) => startField.onChange(floorToMinute(time)),
  };

  function renderNotice(): ReactElement | null {
    if (!timing || !isTimingChanged(timing, session)) return null;
    if (isInFuture) {
      const spanMs = getEndTime(timing) - startField.value;
      const endNow = (): void => pickerProps.onChange(clock.now() - spanMs);
      return (
        <Banner
          tone="error"
          icon={CircleAlert}
          message={strings.form.futureError}
          action={{ label: strings.form.endNow, onPress: endNow }}
        />
      );
    }
    // An overlap warning would reveal a session that the free plan hides.
    if (timing.startedAt < historyStart) return <Banner message={strings.form.beyondLimit} />;
    // A saved entry would overlap itself while its screen closes.
    if (isSubmitting || isSubmitSuccessful) return null;
    return <OverlapWarning timing={timing} ignoredId={session?.id} />;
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
                onPress={() =>
                  setValue('minutes', preset, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </View>
        )}
      </View>
      {renderNotice()}
    </>
  );
}

const styles = StyleSheet.create({
  minutes: { gap: spacing.sm },
  endTime: { maxWidth: '65%', paddingRight: 14 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
