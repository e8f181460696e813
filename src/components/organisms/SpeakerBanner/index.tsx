import type { ReactElement } from 'react';

import { useNavigation, useRoute } from '@react-navigation/native';
import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useAccountState } from '@/hooks/account/contexts';
import { getFirstName } from '@/utils/textFormats';

/** Names who is speaking, on every tab but Talk, which shows it itself. */
export function SpeakerBanner(): null | ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const speaker = useAccountState((state) => state.talk.speaker);
  if (!speaker || route.name === 'Talk') {
    return null;
  }
  return (
    <View style={styles.banner}>
      <NoticeBanner
        icon={AudioLinesIcon}
        message={`${getFirstName(speaker.name)} is speaking`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Talk' })}
        tone="success"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.medium },
});
