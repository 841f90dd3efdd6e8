import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/theme';

import type { AccountSession } from './accountSession';
import { DeletionDialog } from './DeletionDialog';
import { SignOutDialog } from './SignOutDialog';
import { strings } from './strings';
import { useDeleteAccount } from './useAccount';

/** What the route passes in from the sync feature. */
export interface SyncSummary {
  syncStatusLabel: string;
  pendingCount: number;
  cloudCopyDeletion: UseMutationResult<void, Error, void>;
}

interface AccountDetailsProps extends SyncSummary {
  account: AccountSession;
  onSignedOut(): void;
}

export function AccountDetails({
  account,
  syncStatusLabel,
  pendingCount,
  cloudCopyDeletion,
  onSignedOut,
}: AccountDetailsProps): ReactElement {
  const accountDeletion = useDeleteAccount();
  const [dialog, setDialog] = useState<'signOut' | 'cloudCopy' | 'account' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const isExpired = account.rejectedAt !== null;

  return (
    <>
      <Card style={styles.identity}>
        <IconTile icon={UserRound} size={52} tone={isExpired ? 'neutral' : 'focus'} />
        <View style={styles.labels}>
          <Text variant="headline">{account.email}</Text>
          <Text variant="footnote" color="textSecondary">
            {isExpired ? strings.account.expired : strings.account.signedIn}
          </Text>
        </View>
      </Card>
      {isExpired && (
        <Banner
          tone="focus"
          icon={KeyRound}
          message={strings.account.expiredMessage}
          action={{ label: strings.account.signIn, onPress: () => router.navigate('/sign-in') }}
        />
      )}
      <Section>
        <Row
          icon={RefreshCw}
          title={strings.account.sync}
          value={syncStatusLabel}
          onPress={() => router.navigate('/sync')}
        />
        <Row
          icon={LogOut}
          title={strings.signOut.label}
          chevron={false}
          onPress={() => setDialog('signOut')}
        />
      </Section>
      <Section title={strings.account.deleteSection} footer={strings.account.deleteFooter}>
        <Row
          destructive
          icon={CloudOff}
          title={strings.deleteCloudCopy.label}
          subtitle={strings.deleteCloudCopy.subtitle}
          chevron={false}
          onPress={() => setDialog('cloudCopy')}
        />
        <Row
          destructive
          icon={Trash2}
          title={strings.deleteAccount.label}
          subtitle={strings.deleteAccount.subtitle}
          chevron={false}
          onPress={() => setDialog('account')}
        />
      </Section>

      <SignOutDialog
        visible={dialog === 'signOut'}
        pendingCount={pendingCount}
        onClose={closeDialog}
        onSignedOut={onSignedOut}
      />
      <DeletionDialog
        visible={dialog === 'cloudCopy'}
        icon={CloudOff}
        text={strings.deleteCloudCopy}
        deletion={cloudCopyDeletion}
        onClose={closeDialog}
      />
      <DeletionDialog
        visible={dialog === 'account'}
        icon={Trash2}
        text={strings.deleteAccount}
        deletion={accountDeletion}
        onClose={closeDialog}
        onDeleted={onSignedOut}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1, gap: 2 },
});
