import type { ReactElement } from 'react';

import { useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { OpenSosBanner } from '@/components/organisms/OpenSosBanner';
import { SpeakerBanner } from '@/components/organisms/SpeakerBanner';
import { SyncBanner } from '@/components/organisms/SyncBanner';
import { useIsSendingSlow } from '@/hooks/sync/useIsSendingSlow';

interface Props {
  hasSosBanner: boolean;
}

/** Visited tabs stay mounted, so only the selected one renders the banners. */
export function TabBanners({ hasSosBanner }: Props): null | ReactElement {
  const { key } = useRoute();
  // Unlike useIsFocused, this stays true under a pushed screen, so nothing shifts as one slides in.
  const isSelectedTab = useNavigationState(({ index, routes }) => routes[index]?.key === key);
  // Called here, so that its timer does not restart each time that the tab is selected.
  const isSendingSlow = useIsSendingSlow();

  if (!isSelectedTab) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {hasSosBanner && <OpenSosBanner />}
      <SyncBanner isSlow={isSendingSlow} />
      <SpeakerBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  // Each banner brings its own bottom margin, so an empty stack takes no space.
  banners: { paddingHorizontal: spacing.gutter },
});
