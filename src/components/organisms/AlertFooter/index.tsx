import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { CallGuardButton } from '@/components/molecules/CallGuardButton';

interface Props {
  isBusy: boolean;
  /** Undefined once there is nothing to acknowledge, which makes Call the main action. */
  onAcknowledge: (() => void) | undefined;
  phoneNumber: null | string;
}

export function AlertFooter({ isBusy, onAcknowledge, phoneNumber }: Props): ReactElement {
  return (
    <View style={styles.actions}>
      {onAcknowledge && (
        <Button
          isBusy={isBusy}
          label="Acknowledge"
          onPress={onAcknowledge}
          style={styles.mainAction}
        />
      )}
      <CallGuardButton
        phoneNumber={phoneNumber}
        style={styles.call}
        variant={onAcknowledge ? 'secondary' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  call: { flexGrow: 1 },
  mainAction: { flexGrow: 3 },
});
