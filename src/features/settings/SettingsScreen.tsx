import Constants from 'expo-constants';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useAccount } from '@/features/account/useAccount';
import { RestoreRow } from '@/features/billing/RestoreRow';
import { usePremium } from '@/features/billing/usePremium';
import { Columns } from '@/shared/components/Columns';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { TabScreen } from '@/shared/components/TabScreen';
import { Text } from '@/shared/components/Text';

import { PremiumSection } from './PremiumSection';
import { strings } from './strings';
import { TimerSections } from './TimerSections';
import { WeekStartRow } from './WeekStartRow';

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen title={strings.title} wide>
      <Columns
        start={<TimerSections />}
        end={
          <>
            <PremiumSection />
            <DataSection />
            <GeneralSection />
          </>
        }
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {strings.version(Constants.expoConfig?.version)}
      </Text>
    </TabScreen>
  );
}

function DataSection(): ReactElement {
  const isPremium = usePremium();
  const account = useAccount();
  const isSignInExpired = Boolean(account?.rejectedAt);
  return (
    <Section title={strings.sections.data}>
      {account && (
        <Row
          icon={CircleUserRound}
          title={strings.account}
          subtitle={isSignInExpired ? strings.signInExpired : account.email}
          subtitleColor={isSignInExpired ? 'error' : undefined}
          onPress={() => router.navigate('/account')}
        />
      )}
      {account === null && isPremium && (
        <Row icon={LogIn} title={strings.signIn} onPress={() => router.navigate('/sign-in')} />
      )}
      <Row icon={Archive} title={strings.backup} onPress={() => router.navigate('/backup')} />
      <Row icon={FileUp} title={strings.import} onPress={() => router.navigate('/import')} />
      <Row
        icon={Trash2}
        title={strings.deleteData.title}
        destructive
        onPress={() => router.navigate('/delete-data')}
      />
    </Section>
  );
}

function GeneralSection(): ReactElement {
  return (
    <Section title={strings.sections.general}>
      <WeekStartRow />
      <RestoreRow />
      <Row icon={ShieldCheck} title={strings.privacy} onPress={() => router.navigate('/privacy')} />
      <Row icon={FileText} title={strings.terms} onPress={() => router.navigate('/terms')} />
    </Section>
  );
}
