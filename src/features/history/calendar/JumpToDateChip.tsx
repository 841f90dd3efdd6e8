import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { usePremium } from '@/features/billing/usePremium';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { Sheet } from '@/shared/components/Sheet';
import { formatDate } from '@/shared/format/date';

import { strings } from '../strings';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';

export function JumpToDateChip({
  filter,
  selectedDay,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const isPremium = usePremium();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isPremium) {
    return (
      <Chip {...strings.calendar.locked} icon={Lock} onPress={() => router.navigate('/paywall')} />
    );
  }

  return (
    <>
      <Chip
        label={selectedDay === null ? strings.calendar.title : formatDate(selectedDay)}
        icon={CalendarDays}
        selected={selectedDay !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      {selectedDay !== null && (
        <IconButton
          icon={X}
          label={strings.calendar.clear}
          variant="plain"
          onPress={() => onSelect(null)}
        />
      )}
      <Sheet
        visible={isSheetVisible}
        title={strings.calendar.title}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <MonthCalendar
          filter={filter}
          selectedDay={selectedDay}
          onSelect={(day) => {
            setIsSheetVisible(false);
            onSelect(day);
          }}
        />
      </Sheet>
    </>
  );
}
