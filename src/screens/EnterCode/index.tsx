import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '@/components/atoms/AppText';
import {
  EMAIL_INPUT_PROPS,
  FormField,
  PASSWORD_INPUT_PROPS,
} from '@/components/molecules/FormField';
import { FormScreen } from '@/components/templates/FormScreen';
import { fieldRules } from '@/data/generated/fieldRules';
import { useConfirmCode } from '@/hooks/auth';
import {
  defineTextField,
  emailField,
  NEW_PASSWORD_HINT,
  newPasswordField,
} from '@/utils/formFields';

const schema = z.object({
  email: emailField,
  password: newPasswordField,
  verificationCode: defineTextField(
    fieldRules.PasswordResetConfirmation.verificationCode,
    'Enter your code',
  ),
});

export function EnterCodeScreen({ route }: StackScreenProps<'EnterCode'>): ReactElement {
  const { resetEmail } = route.params;
  const confirmation = useConfirmCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: resetEmail ?? '', password: '', verificationCode: '' },
    resolver: zodResolver(schema),
  });

  return (
    <FormScreen
      hasChanges={false}
      mutation={confirmation}
      onSubmit={handleSubmit((values) => confirmation.mutate(values))}
      // Signing in replaces the navigator, so there is no screen to go back to.
      onSuccess={() => undefined}
      submitLabel="Set password and sign in"
      title="Enter your code"
    >
      <AppText color="textSecondary">
        {resetEmail
          ? 'If this address has an account, a code is on its way. It works for 30 minutes.'
          : 'The code is in your invitation e-mail. Your admin can also give it to you.'}
      </AppText>
      <FormField
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        control={control}
        label="E-mail"
        name="email"
        textContentType="username"
      />
      <FormField
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        control={control}
        label="Code"
        name="verificationCode"
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        control={control}
        hint={NEW_PASSWORD_HINT}
        label="New password"
        name="password"
      />
    </FormScreen>
  );
}
