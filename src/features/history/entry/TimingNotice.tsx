import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { Session } from '@/features/sessions/session';
import { Banner } from '@/shared/components/Banner';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useServices } from '@/shared/services/services';

import { strings } from '../strings';
import { useHistoryStart } from '../useHistoryStart';
import {
  isEndInFuture,
  isTimingChanged,
  limitStartTime,
  resolveTiming,
  type EntryValues,
} from './entryRules';
import { OverlapWarning } from './OverlapWarning';

export interface TimingProps {
  form: UseFormReturn<EntryValues>;
  /** The session being edited. */
  session?: Session;
}

/** The error or warning about the start and minutes together. It belongs beside the Save button. */
export function TimingNotice({ form, session }: TimingProps): ReactElement | null {
  const { clock } = useServices();
  const historyStart = useHistoryStart();
  const [startedAt, minutes] = useWatch({ control: form.control, name: ['startedAt', 'minutes'] });
  const isInFuture = useClockValue((now) => isEndInFuture({ startedAt, minutes }, now, session));
  const timing = resolveTiming({ startedAt, minutes }, session);
  if (!timing || !isTimingChanged(timing, session)) return null;

  if (isInFuture) {
    const moveEndToNow = (): void => {
      const latestStart = limitStartTime({ startedAt, minutes }, clock.now(), session);
      form.setValue('startedAt', latestStart, { shouldDirty: true });
    };
    return (
      <Banner
        tone="error"
        icon={CircleAlert}
        message={strings.form.futureError}
        action={{ label: strings.form.endNow, onPress: moveEndToNow }}
      />
    );
  }
  // An overlap warning here would reveal a session that the free plan hides.
  if (timing.startedAt < historyStart) return <Banner message={strings.form.beyondLimit} />;
  return <OverlapWarning timing={timing} ignoredId={session?.id} />;
}
