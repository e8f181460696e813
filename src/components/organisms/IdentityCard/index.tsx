import type { ReactElement, ReactNode } from 'react';
import type { Profile } from '@/data/profile';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { Pill } from '@/components/atoms/Pill';
import { Surface } from '@/components/atoms/Surface';
import { ROLE_LABELS } from '@/utils/textFormats';

interface Props {
  /** More pills, after the role. */
  children?: ReactNode;
  user: Profile;
}

export function IdentityCard({ children, user }: Props): ReactElement {
  return (
    <Surface style={styles.card}>
      <InitialsAvatar name={user.name} size={72} />
      <View style={styles.texts}>
        <AppText isCentered variant="heading">
          {user.name}
        </AppText>
        <AppText color="textSecondary" isCentered variant="caption">
          {user.email}
        </AppText>
        <View style={styles.pills}>
          <Pill label={ROLE_LABELS[user.role]} tone="accentText" />
          {children}
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.medium },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    justifyContent: 'center',
    marginTop: spacing.tiny,
  },
  texts: { alignSelf: 'stretch', gap: 2 },
});
