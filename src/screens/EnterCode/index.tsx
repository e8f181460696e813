import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { InlineError } from '@/components/atoms/InlineError';
import {
  EMAIL_INPUT_PROPS,
  FormField,
  PASSWORD_INPUT_PROPS,
} from '@/components/molecules/FormField';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { fieldRules } from '@/data/generated/fieldRules';
import { useConfirmCode } from '@/hooks/auth';
import { describeError } from '@/utils/errorMessages';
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
    <StackScreen
      footer={
        <>
          <InlineError message={confirmation.error && describeError(confirmation.error)} />
          <Button
            isBusy={confirmation.isPending}
            label="Set password and sign in"
            onPress={handleSubmit((values) => confirmation.mutate(values))}
          />
        </>
      }
      title="Enter your code"
    >
      <ScrollBody gap={spacing.large}>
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
      </ScrollBody>
    </StackScreen>
  );
}
