import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { SitePicker } from '@/components/organisms/SitePicker';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAccount, useAccountState } from '@/hooks/account/contexts';

import { MemberList } from './MemberList';
import { TalkControls } from './TalkControls';

interface Props {
  /** Undefined when the user has no choice of site. */
  onPickSite?: (siteId: string | undefined) => void;
  site: Site;
}

function ConnectionPill(): ReactElement {
  const connection = useAccountState((state) => state.talk.connection);
  const members = useAccountState((state) => state.talk.members);
  if (connection === 'reconnecting') {
    return <Pill hasDot label="Offline" tone="warning" />;
  }
  if (!members) {
    return <Pill hasDot label="Joining" />;
  }
  const onlineCount = members.filter(({ isOnline }) => isOnline).length;
  return <Pill hasDot label={`${onlineCount} online`} tone="success" />;
}

export function SiteChannel({ onPickSite, site }: Props): ReactElement {
  const { talk } = useAccount();
  useFocusEffect(useCallback(() => talk.viewChannel(site.id), [site.id, talk]));

  return (
    <TabScreen
      accessory={<ConnectionPill />}
      hasFreeCorner
      overline={onPickSite ? undefined : site.name}
      title="Quick talk"
    >
      <MemberList
        header={
          onPickSite && (
            <View style={styles.picker}>
              <SitePicker onChange={onPickSite} siteId={site.id} />
            </View>
          )
        }
      />
      <TalkControls />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row' },
});
