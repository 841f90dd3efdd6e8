import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionDetailScreen } from '@/features/history/entry/SessionDetailScreen';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionDetailScreen key={id} sessionId={id} />;
}
