import type { ReactElement } from 'react';
import type { Profile } from '@/data/profile';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { Pill } from '@/components/atoms/Pill';
import { Surface } from '@/components/atoms/Surface';
import { ROLE_LABELS } from '@/utils/textFormats';

interface Props {
  profile: Profile;
}

export function IdentityCard({ profile }: Props): ReactElement {
  return (
    <Surface style={styles.card}>
      <InitialsAvatar name={profile.name} size={72} />
      <View style={styles.texts}>
        <AppText variant="heading">{profile.name}</AppText>
        <AppText color="textSecondary" variant="caption">
          {profile.email}
        </AppText>
        <View style={styles.role}>
          <Pill label={ROLE_LABELS[profile.role]} tone="accentText" />
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.large },
  role: { alignItems: 'flex-start', marginTop: spacing.tiny },
  texts: { flex: 1, gap: 2 },
});
