import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { strings as fileStrings } from '@/shared/files/strings';
import { formatDate } from '@/shared/format/date';

import type { AmbiguousFile, DateOrder } from '../parser/types';
import { strings } from '../strings';

interface DateOrderStepProps {
  ambiguity: AmbiguousFile;
  onChoose(order: DateOrder): Promise<void>;
  onPickFile(): Promise<void>;
}

export function DateOrderStep({
  ambiguity,
  onChoose,
  onPickFile,
}: DateOrderStepProps): ReactElement {
  const heading = strings.dateOrder.heading(ambiguity.dateText);
  useAnnouncement(heading);

  return (
    <StackScreen title={strings.title} parentHref="/settings">
      <View style={styles.content}>
        <View>
          <EmptyState icon={CalendarDays} title={heading} message={strings.dateOrder.message} />
        </View>
        <Section>
          {ambiguity.readings.map(({ order, timestamp }) => (
            <Row
              key={order}
              title={formatDate(timestamp, 'full')}
              subtitle={strings.dateOrder.names[order]}
              onPress={() => onChoose(order)}
            />
          ))}
        </Section>
      </View>
      <Button label={fileStrings.chooseAnotherFile} variant="text" onPress={onPickFile} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
