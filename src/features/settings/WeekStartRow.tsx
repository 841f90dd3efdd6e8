import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { useUpdateSettings, useWeekStart } from '@/features/preferences/useSettings';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { Row } from '@/shared/components/Row';
import { formatWeekdayIndex } from '@/shared/format/date';

import { strings } from './strings';

export function WeekStartRow(): ReactElement {
  const weekStart = useWeekStart();
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const labels = { mon: formatWeekdayIndex(1), sun: formatWeekdayIndex(0) };

  return (
    <>
      <Row
        icon={CalendarDays}
        title={strings.weekStart}
        value={labels[weekStart]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={strings.weekStart}
        options={[
          { value: 'mon', label: labels.mon },
          { value: 'sun', label: labels.sun },
        ]}
        value={weekStart}
        onSelect={(value) => updateSettings({ weekStart: value })}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
