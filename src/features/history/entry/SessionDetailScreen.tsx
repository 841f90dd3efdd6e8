import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { isFinished, type Session } from '@/features/sessions/session';
import { findSession } from '@/features/sessions/sessionRepository';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { StackScreen } from '@/shared/components/StackScreen';
import { sessions } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';

import { strings } from '../strings';
import { useHistoryStart } from '../useHistoryStart';
import { SessionEditor } from './SessionEditor';

export function SessionDetailScreen({ sessionId }: { sessionId: string }): ReactElement {
  const historyStart = useHistoryStart();
  const query = useDatabaseQuery({
    queryKey: ['session', sessionId],
    tables: [sessions],
    read: (tx) => findSession(tx, sessionId),
  });
  // The last version outlives a deletion on another device, so the form keeps what was typed.
  // A cached version that is being reloaded may have been deleted before this screen opened.
  const [session, setSession] = useState<Session | null>(null);
  if (query.data && query.data !== session && !query.isFetching) setSession(query.data);

  const isListed = session !== null && session.phase === 'focus' && isFinished(session);
  if (isListed && session.startedAt >= historyStart) {
    return <SessionEditor session={session} isDeleted={query.data === null} />;
  }

  function renderPlaceholder(): ReactElement {
    if (isListed) {
      const action = { label: strings.seePremium, onPress: () => router.navigate('/paywall') };
      return <EmptyState icon={Lock} {...strings.detail.locked} action={action} />;
    }
    if (query.isFetching) return <LoadingState />;
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    const { action: label, ...text } = strings.detail.missing;
    const action = { label, onPress: () => router.dismissTo('/history') };
    return <EmptyState icon={SearchX} {...text} action={action} />;
  }

  return (
    <StackScreen title={strings.detail.title} parentHref="/history">
      {renderPlaceholder()}
    </StackScreen>
  );
}
