import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Row } from '@/shared/components/Row';

import { strings } from '../strings';

export function AccountRow({ email }: { email: string | undefined }): ReactElement {
  return (
    <Row
      icon={UserRound}
      title={strings.details.account}
      subtitle={email}
      onPress={() => router.navigate('/account')}
    />
  );
}
