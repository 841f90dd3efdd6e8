import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';
import { StackScreen } from '../components/StackScreen';
import type { IconComponent } from '../components/types';
import { useAnnouncement } from '../components/useAnnouncement';
import type { Tone } from '../theme';

interface OutcomeScreenProps {
  screenTitle: string;
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  /** The buttons in the footer. */
  children: ReactNode;
}

export function OutcomeScreen({
  screenTitle,
  children,
  ...outcome
}: OutcomeScreenProps): ReactElement {
  useAnnouncement(`${outcome.title}. ${outcome.message}`);
  return (
    <StackScreen title={screenTitle} parentHref="/settings" footer={children}>
      <EmptyState {...outcome} />
    </StackScreen>
  );
}
