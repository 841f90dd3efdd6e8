import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { navigateBack } from '@/shared/components/navigateBack';
import { StackScreen } from '@/shared/components/StackScreen';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { formatDate } from '@/shared/format/date';

import { BenefitList } from './BenefitList';
import { strings } from './strings';
import { usePastExpiry } from './usePastExpiry';
import { useEntitlement } from './usePremium';

export function SubscribedScreen({ isNew }: { isNew: boolean }): ReactElement {
  const text = strings.subscribed;
  const { expiresAt } = useEntitlement();
  const isInGracePeriod = usePastExpiry();
  const periodMessage = expiresAt === null ? text.noExpiry : text.until(formatDate(expiresAt));
  useAnnouncement(isNew ? text.welcomeTitle : undefined);

  return (
    <StackScreen
      leading="close"
      parentHref="/"
      gap={0}
      footer={<Button label={text.done} onPress={() => navigateBack('/')} />}
    >
      <EmptyState
        icon={BadgeCheck}
        tone="break"
        title={isNew ? text.welcomeTitle : text.title}
        message={isInGracePeriod ? text.grace : periodMessage}
      />
      <Card>
        <BenefitList isUnlocked />
      </Card>
    </StackScreen>
  );
}
