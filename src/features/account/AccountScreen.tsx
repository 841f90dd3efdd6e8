import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import { StackScreen } from '@/shared/components/StackScreen';

import { AccountBoundary } from './AccountBoundary';
import { AccountDetails, type SyncSummary } from './AccountDetails';
import { strings } from './strings';

const PARENT_HREF = '/settings';

export function AccountScreen(syncSummary: SyncSummary): ReactElement {
  return (
    <StackScreen title={strings.account.title} parentHref={PARENT_HREF}>
      <AccountBoundary>
        {(account) =>
          account ? (
            <AccountDetails
              {...syncSummary}
              account={account}
              onSignedOut={() => router.dismissTo(PARENT_HREF)}
            />
          ) : (
            <EmptyState
              icon={UserRound}
              title={strings.account.signedOutTitle}
              message={strings.account.signedOutMessage}
              action={{ label: strings.account.signIn, onPress: () => router.navigate('/sign-in') }}
            />
          )
        }
      </AccountBoundary>
    </StackScreen>
  );
}
