import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { ButtonGroup } from '@/shared/components/ButtonGroup';
import { Card } from '@/shared/components/Card';
import { FormColumn } from '@/shared/components/FormColumn';
import { IconHeading } from '@/shared/components/IconHeading';
import type { IconComponent } from '@/shared/components/types';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { spacing } from '@/shared/theme';

import { describeStatus, type CardStatus } from '../describeStatus';
import { strings } from '../strings';
import { usePendingCount } from '../useSync';
import { TransferProgress } from './TransferProgress';
import { useStatusActions } from './useStatusActions';

const ICONS_BY_KIND: Record<CardStatus['kind'], IconComponent> = {
  upToDate: CloudCheck,
  connecting: RefreshCw,
  pending: RefreshCw,
  downloading: CloudDownload,
  uploading: CloudUpload,
  offline: CloudOff,
  failed: CloudAlert,
  rejected: CloudAlert,
  signInAgain: LogIn,
  lapsed: CirclePause,
  confirmAccount: ArrowLeftRight,
  updateRequired: CircleArrowUp,
};

/** Says what state sync is in and what to do next. */
export function StatusCard({ status }: { status: CardStatus }): ReactElement {
  const { actions, ...heading } = describeStatus(status, usePendingCount());
  const handlersByAction = useStatusActions();
  useAnnouncement(heading.title);

  return (
    <Card style={styles.card}>
      <FormColumn>
        <IconHeading icon={ICONS_BY_KIND[status.kind]} {...heading} />
        {(status.kind === 'downloading' || status.kind === 'uploading') && (
          <TransferProgress transfer={status} />
        )}
        {actions.length > 0 && (
          <ButtonGroup>
            {actions.map((action, index) => (
              <Button
                key={action}
                label={strings.actions[action]}
                variant={index === 0 && action !== 'retry' ? 'primary' : 'secondary'}
                onPress={handlersByAction[action]}
              />
            ))}
          </ButtonGroup>
        )}
      </FormColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, paddingTop: spacing.xxl },
});
