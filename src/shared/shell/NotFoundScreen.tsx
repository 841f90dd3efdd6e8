import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';

import { MessageScreen } from './MessageScreen';
import { strings } from './strings';

export function NotFoundScreen(): ReactElement {
  const { title, message, action } = strings.notFound;
  return (
    <MessageScreen>
      <EmptyState
        icon={Compass}
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </MessageScreen>
  );
}
