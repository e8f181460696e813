import type { ReactElement } from 'react';
import type { ReportDraft } from '@/utils/reportRules';

import SignatureIcon from 'lucide-react-native/icons/signature';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Image, Keyboard, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Touchable } from '@/components/atoms/Touchable';
import { useAccount } from '@/hooks/account/contexts';
import { getSignature } from '@/utils/reportRules';

import { LabeledField } from './LabeledField';
import { SignaturePad } from './SignaturePad';

interface Props {
  draft: ReportDraft;
}

export function SignatureField({ draft }: Props): ReactElement {
  const { adapters, reports } = useAccount();
  const [isSigning, setIsSigning] = useState(false);
  const signature = getSignature(draft);

  function openPad(): void {
    Keyboard.dismiss();
    setIsSigning(true);
  }

  return (
    <LabeledField label="Signature" note="Optional">
      {signature ? (
        <View style={styles.card}>
          <Image
            accessibilityLabel="Your signature"
            accessible
            resizeMode="contain"
            source={{ uri: adapters.mediaCapture.files.getUri(signature.path) }}
            style={styles.image}
          />
          <Touchable onPress={openPad} style={styles.signAgain}>
            <AppText color="accentDark" variant="captionStrong">
              Sign again
            </AppText>
          </Touchable>
          <IconButton
            color="background"
            icon={XIcon}
            label="Remove signature"
            onPress={() => reports.removeAttachment(draft, signature)}
          />
        </View>
      ) : (
        <Button
          icon={SignatureIcon}
          label="Sign the report"
          onPress={openPad}
          variant="secondary"
        />
      )}
      {isSigning && (
        <SignaturePad
          onClose={() => setIsSigning(false)}
          onSign={(file) => reports.attachSignature(draft, file)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderRadius: radii.input,
    flexDirection: 'row',
    paddingLeft: spacing.small,
  },
  image: { flex: 1, height: 88 },
  signAgain: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.small,
  },
});
