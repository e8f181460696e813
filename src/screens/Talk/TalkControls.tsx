import type { ReactElement } from 'react';

import MicOffIcon from 'lucide-react-native/icons/mic-off';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Surface } from '@/components/atoms/Surface';
import { ListRow } from '@/components/molecules/ListRow';
import { BottomOverlapContext } from '@/components/templates/scrollBottomPadding';
import { useAccountState } from '@/hooks/account/contexts';
import { useRequiredPermission } from '@/hooks/permissions/useRequiredPermission';

import { LevelMeter } from './LevelMeter';
import { TalkButton } from './TalkButton';
import { TalkStatus } from './TalkStatus';

const MIN_REGULAR_SIZE = { height: 720, width: 375 };

export function TalkControls(): ReactElement {
  const microphone = useRequiredPermission('microphone');
  // The floating SOS button takes a square of this size in the bottom right corner.
  const sosAreaSize = useContext(BottomOverlapContext);
  const { height, width } = useWindowDimensions();
  const isLive = useAccountState((state) => state.talk.transmission.status === 'live');
  const hasSpeaker = useAccountState((state) => state.talk.speaker !== null);

  if (microphone.isGranted === false) {
    return (
      <Surface style={[styles.deniedCard, { marginBottom: Math.max(sosAreaSize, spacing.large) }]}>
        <ListRow
          leading={<IconTile icon={MicOffIcon} tone="warning" />}
          subtitle="You can listen. To talk, allow the microphone."
          title="Microphone is off"
        />
        <Button label="Open settings" onPress={microphone.openSettings} />
      </Surface>
    );
  }

  // On a small screen the status goes above the button, where the SOS button leaves it room.
  const isCompact = height < MIN_REGULAR_SIZE.height || width < MIN_REGULAR_SIZE.width;
  const speakerTone = hasSpeaker ? 'success' : undefined;
  return (
    <View style={[styles.controls, isCompact && styles.compactControls]}>
      {isCompact && (
        <View style={styles.status}>
          <TalkStatus />
        </View>
      )}
      <LevelMeter height={isCompact ? 24 : 40} tone={isLive ? 'accentText' : speakerTone} />
      <TalkButton diameter={isCompact ? 100 : 164} isEnabled={Boolean(microphone.isGranted)} />
      {!isCompact && (
        <View
          style={[
            styles.status,
            { paddingHorizontal: Math.max(sosAreaSize, spacing.gutter) + spacing.small },
          ]}
        >
          <TalkStatus />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compactControls: { gap: spacing.tiny, paddingBottom: spacing.small },
  controls: {
    alignItems: 'center',
    gap: spacing.medium,
    paddingBottom: 40,
    paddingTop: spacing.medium,
  },
  deniedCard: {
    gap: 0,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.medium,
    paddingTop: spacing.tiny,
  },
  status: { alignSelf: 'stretch', paddingHorizontal: spacing.gutter },
});
