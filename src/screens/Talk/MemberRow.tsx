import type { ReactElement } from 'react';
import type { TalkMember } from '@/store/talk';

import MicIcon from 'lucide-react-native/icons/mic';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tintColor } from '@/assets/theme';
import { IconTile } from '@/components/atoms/IconTile';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccountState } from '@/hooks/account/contexts';
import { ROLE_LABELS } from '@/utils/textFormats';

interface Props {
  member: TalkMember;
}

export function MemberRow({ member }: Props): ReactElement {
  const isPresenceKnown = useAccountState((state) => state.talk.connection === 'connected');
  const isSpeaking = useAccountState((state) => state.talk.speaker?.id === member.id);
  const isOnline = isPresenceKnown && member.isOnline;
  const presence = isOnline ? 'online' : 'offline';
  const roleLabel = ROLE_LABELS[member.role];

  return (
    <ListRow
      leading={
        <View>
          <InitialsAvatar name={member.name} />
          <View style={[styles.dot, isOnline && styles.onlineDot]} />
        </View>
      }
      subtitle={isPresenceKnown ? `${roleLabel}, ${isSpeaking ? 'speaking' : presence}` : roleLabel}
      title={member.name}
      trailing={
        <View style={styles.indicator}>
          {isSpeaking && <IconTile icon={MicIcon} size={32} tone="success" />}
          {isOnline && !isSpeaking && <Volume2Icon color={colors.success} size={20} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    backgroundColor: tintColor('textSecondary', 0.5),
    borderColor: colors.surface,
    borderRadius: radii.round,
    borderWidth: 2,
    bottom: -1,
    height: 13,
    position: 'absolute',
    right: -1,
    width: 13,
  },
  indicator: { alignItems: 'center', width: 32 },
  onlineDot: { backgroundColor: colors.success },
});
