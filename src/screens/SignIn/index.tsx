import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useContext } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import {
  EMAIL_INPUT_PROPS,
  FormField,
  PASSWORD_INPUT_PROPS,
} from '@/components/molecules/FormField';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { AccountContext } from '@/hooks/account/contexts';
import { useSignIn } from '@/hooks/auth';
import { describeError } from '@/utils/errorMessages';
import { emailField } from '@/utils/formFields';

import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { Introduction } from './Introduction';

const schema = z.object({ email: emailField, password: z.string().min(1, 'Enter your password') });

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const insets = useSafeAreaInsets();
  const hasExpiredSession = useContext(AccountContext) !== null;
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(schema),
  });
  const submitForm = handleSubmit((values) => signIn.mutate(values));

  return (
    <ScreenFrame>
      <ScrollBody gap={spacing.large}>
        <Introduction />
        {hasExpiredSession && <ExpiredSessionNotice />}
        <FormField
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          control={control}
          label="E-mail"
          name="email"
          onSubmitEditing={() => setFocus('password')}
          returnKeyType="next"
          textContentType="username"
        />
        <FormField
          {...PASSWORD_INPUT_PROPS}
          autoComplete="current-password"
          control={control}
          errorMessage={signIn.error ? describeError(signIn.error) : undefined}
          label="Password"
          name="password"
          onSubmitEditing={() => submitForm()}
          returnKeyType="go"
        />
        <Button
          isBusy={signIn.isPending}
          label="Sign in"
          onPress={submitForm}
          style={styles.submitButton}
        />
        <Button
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          variant="link"
        />
        <View style={[styles.invitation, { paddingBottom: insets.bottom }]}>
          <Button
            label="Invited? Enter your code"
            onPress={() => navigation.navigate('EnterCode', {})}
            variant="link"
          />
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  invitation: { flexGrow: 2, justifyContent: 'flex-end' },
  submitButton: { marginTop: spacing.small },
});
