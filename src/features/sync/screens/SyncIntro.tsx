import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';

import { FormColumn } from '@/features/account/FormColumn';
import { FormHeading } from '@/features/account/FormHeading';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';

import { strings } from '../strings';
import { useSetSyncOn } from '../useSync';
import { AccountRow } from './AccountRow';

/** `email` is undefined when nobody is signed in. */
export function SyncIntro({ email }: { email: string | undefined }): ReactElement {
  const setSyncOn = useSetSyncOn();
  const text = strings.intro;
  return (
    <FormColumn>
      <FormHeading icon={RefreshCw} title={text.title} message={text.message} />
      <Section>
        <Row leading={<IconTile icon={TabletSmartphone} />} {...text.timer} />
        <Row leading={<IconTile icon={ChartColumn} />} {...text.history} />
        <Row leading={<IconTile icon={ShieldCheck} />} {...text.privacy} />
      </Section>
      {email ? (
        <>
          <Button label={text.turnOn} onPress={() => setSyncOn.mutateAsync(true)} />
          <Section>
            <AccountRow email={email} />
          </Section>
        </>
      ) : (
        <Button label={text.signIn} onPress={() => router.navigate('/sign-in')} />
      )}
    </FormColumn>
  );
}
