import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '@/components/atoms/AppText';
import { EMAIL_INPUT_PROPS, FormField } from '@/components/molecules/FormField';
import { FormScreen } from '@/components/templates/FormScreen';
import { useRequestPasswordReset } from '@/hooks/auth';
import { emailField } from '@/utils/formFields';

const schema = z.object({ email: emailField });

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const request = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: route.params.email },
    resolver: zodResolver(schema),
  });

  return (
    <FormScreen
      hasChanges={false}
      mutation={request}
      onSubmit={handleSubmit(({ email }) => request.mutate(email))}
      onSuccess={() => navigation.replace('EnterCode', { resetEmail: request.variables })}
      submitLabel="E-mail me a code"
      title="Forgot password"
    >
      <AppText color="textSecondary">We will e-mail you a code to set a new password.</AppText>
      <FormField
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        control={control}
        label="E-mail"
        name="email"
      />
    </FormScreen>
  );
}
