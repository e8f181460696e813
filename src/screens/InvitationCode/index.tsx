import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import MailCheckIcon from 'lucide-react-native/icons/mail-check';
import Share2Icon from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Surface } from '@/components/atoms/Surface';
import { StateMessage } from '@/components/molecules/StateMessage';
import { announceError } from '@/components/molecules/toast';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAdapters } from '@/hooks/account/contexts';

function CodeCard({ code, email }: { code: string; email: string }): ReactElement {
  const { sharing } = useAdapters();
  const groupedCode = `${code.slice(0, 4)} ${code.slice(4)}`;
  const instructions = `Open Night Patrol, tap "Enter your code", and type ${email} and the code ${groupedCode}.`;

  return (
    <Surface>
      <AppText isCentered selectable style={styles.code} variant="title">
        {groupedCode}
      </AppText>
      <AppText color="textSecondary" isCentered variant="caption">
        You can also hand it over in person. It works once, for 7 days.
      </AppText>
      <Button
        icon={Share2Icon}
        label="Share code"
        onPress={() => sharing.shareText(instructions).catch(announceError)}
        variant="secondary"
      />
    </Surface>
  );
}

export function InvitationCodeScreen({
  navigation,
  route,
}: StackScreenProps<'InvitationCode'>): ReactElement {
  const { email, name, verificationCode } = route.params.invitation;

  return (
    <StackScreen footer={<Button label="Done" onPress={navigation.goBack} />} title="Invitation">
      <ScrollBody>
        <StateMessage
          icon={MailCheckIcon}
          message={`A code is on its way to\n${email}`}
          title={`${name} is invited`}
          tone="success"
        />
        {verificationCode && <CodeCard code={verificationCode} email={email} />}
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
