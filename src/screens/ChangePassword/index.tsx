import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '@/components/atoms/AppText';
import { FormField, PASSWORD_INPUT_PROPS } from '@/components/molecules/FormField';
import { announceSuccess } from '@/components/molecules/toast';
import { FormScreen } from '@/components/templates/FormScreen';
import { useChangePassword } from '@/hooks/auth';
import { NEW_PASSWORD_HINT, newPasswordField } from '@/utils/formFields';

const schema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password'),
  newPassword: newPasswordField,
});

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const change = useChangePassword();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(schema),
  });

  return (
    <FormScreen
      hasChanges={formState.isDirty}
      mutation={change}
      onSubmit={handleSubmit((values) => change.mutate(values))}
      onSuccess={() => {
        announceSuccess('Password changed');
        navigation.goBack();
      }}
      submitLabel="Save password"
      title="Change password"
    >
      <AppText color="textSecondary">
        Any other phone that is signed in as you will be signed out.
      </AppText>
      <FormField
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        control={control}
        label="Current password"
        name="currentPassword"
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        control={control}
        hint={NEW_PASSWORD_HINT}
        label="New password"
        name="newPassword"
      />
    </FormScreen>
  );
}
