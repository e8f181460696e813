import type { ReactElement } from 'react';

import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { useVoiceOverAnnouncement } from '@/hooks/accessibility/useVoiceOverAnnouncement';

interface Props {
  message: null | string | undefined;
}

export function InlineError({ message }: Props): null | ReactElement {
  useVoiceOverAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible aria-live="polite" role="alert" style={styles.row}>
      <View style={styles.icon}>
        <CircleAlertIcon color={colors.dangerText} size={16} />
      </View>
      <AppText color="dangerText" style={styles.message} variant="caption">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 1 },
  message: { flex: 1 },
  row: { flexDirection: 'row', gap: 6 },
});
