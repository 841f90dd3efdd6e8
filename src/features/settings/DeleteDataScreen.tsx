import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/features/account/useAccount';
import { usePremium } from '@/features/billing/usePremium';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';
import { IconTile } from '@/shared/components/IconTile';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { StackScreen } from '@/shared/components/StackScreen';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/theme';

import { strings } from './strings';
import { useDeleteAllData } from './useDeleteAllData';

const text = strings.deleteData;

export function DeleteDataScreen(): ReactElement {
  const account = useAccount();
  const isPremium = usePremium();
  const { deleteAllData, isDeleting, errorMessage } = useDeleteAllData();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { confirmation: '', includesAccount: false },
  });

  return (
    <StackScreen
      title={text.title}
      parentHref="/settings"
      footer={
        <>
          {errorMessage && <Banner tone="error" icon={CircleAlert} message={errorMessage} />}
          <Button
            label={text.action}
            variant="destructive"
            disabled={!formState.isValid}
            loading={isDeleting}
            onPress={handleSubmit((values) => deleteAllData(values.includesAccount && !!account))}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <IconTile icon={Trash2} tone="error" size={64} />
        <Text role="heading" variant="title" align="center">
          {text.heading}
        </Text>
        <Text color="textSecondary" align="center">
          {text.message}
        </Text>
      </View>
      <Section footer={isPremium ? text.subscriptionNote : undefined}>
        <Row {...text.backUp} icon={Archive} onPress={() => router.navigate('/backup')} />
        {account && (
          <Controller
            control={control}
            name="includesAccount"
            render={({ field }) => (
              <SwitchRow
                icon={UserRoundX}
                title={text.deleteAccount}
                subtitle={field.value ? text.accountDeleted : text.accountKept}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </Section>
      <FormTextField
        control={control}
        name="confirmation"
        rules={{ validate: (value) => value.trim().toUpperCase() === text.confirmationWord }}
        label={text.confirmationLabel}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
});
