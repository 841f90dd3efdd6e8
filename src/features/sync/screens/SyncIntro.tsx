import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { FormColumn } from '@/shared/components/FormColumn';
import { IconHeading } from '@/shared/components/IconHeading';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';

import { strings } from '../strings';
import { useSetSyncOn } from '../useSync';
import { AccountRow } from './AccountRow';
import { DevicesIllustration } from './DevicesIllustration';

/** `email` is undefined when nobody is signed in. */
export function SyncIntro({ email }: { email: string | undefined }): ReactElement {
  const setSyncOn = useSetSyncOn();
  const text = strings.intro;
  return (
    <FormColumn>
      <IconHeading
        illustration={<DevicesIllustration />}
        title={text.title}
        message={text.message}
      />
      <Section>
        <Row icon={Timer} {...text.timer} />
        <Row icon={ChartColumn} {...text.history} />
        <Row icon={ShieldCheck} {...text.privacy} />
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
