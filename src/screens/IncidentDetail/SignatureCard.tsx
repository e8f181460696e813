import type { ReactElement } from 'react';
import type { Incident } from '@/data/incidents';

import LockIcon from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { RetryableImage } from '@/components/molecules/RetryableImage';
import { useAdapters } from '@/hooks/account/contexts';

interface Props {
  incident: Incident;
}

export function SignatureCard({ incident }: Props): null | ReactElement {
  const { apiUrl } = useAdapters().transport;
  const url = incident.attachments.find(({ id }) => id === incident.signatureFileId)?.url;
  if (!url) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.image}>
        <RetryableImage
          label={`Signature of ${incident.guardName}`}
          resizeMode="contain"
          uri={apiUrl + url}
        />
      </View>
      <LockIcon color={colors.border} size={14} />
      <AppText color="border" variant="captionStrong">
        Signed
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: 6,
    overflow: 'hidden',
    paddingRight: spacing.large,
  },
  image: { flex: 1, height: 88, marginRight: spacing.small },
});
