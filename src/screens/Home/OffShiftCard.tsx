import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';
import type { GuardShift } from '@/store/shift';
import type { PatrolProgress } from '@/utils/patrolProgress';

import Building2Icon from 'lucide-react-native/icons/building-2';
import HistoryIcon from 'lucide-react-native/icons/history';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { Surface } from '@/components/atoms/Surface';
import { ListRow } from '@/components/molecules/ListRow';
import { StartShiftButton } from '@/components/molecules/StartShiftButton';
import { OptionSheet } from '@/components/organisms/OptionSheet';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useCheckpointsQuery } from '@/hooks/checkpoints';
import { usePatrolProgress } from '@/hooks/shift';
import { useSitesQuery } from '@/hooks/sites';
import { selectSite } from '@/store/shift';
import { formatRoundInterval } from '@/utils/rounds';
import { formatCount, preventLineBreaks } from '@/utils/textFormats';
import { formatTime, formatWeekdayTime } from '@/utils/timeFormats';

function describeLastShift(shift: GuardShift, site: Site, progress: PatrolProgress): string {
  const start = formatWeekdayTime(shift.startedAt, site.timezone);
  const end = formatTime(shift.endedAt ?? shift.startedAt, site.timezone);
  const completion = preventLineBreaks(`${progress.scannedCount}/${progress.stops.length} done`);
  return `${start} to ${end}, ${completion}`;
}

function describePatrol(site: Site, { stops: [firstStop] }: PatrolProgress): string | undefined {
  return site.roundIntervalMinutes
    ? formatRoundInterval(site.roundIntervalMinutes)
    : firstStop && `Starting at ${firstStop.checkpoint.name}`;
}

interface Props {
  hasStartButton: boolean;
  site: Site;
}

export function OffShiftCard({ hasStartButton, site }: Props): ReactElement {
  const { store } = useAccount();
  const sites = useSitesQuery().data ?? [];
  const lastShift = useAccountState(({ shift }) =>
    shift.latestShift?.siteId === site.id ? shift.latestShift : null,
  );
  const progress = usePatrolProgress(site.id, lastShift);
  const hasCheckpointList = useCheckpointsQuery(site.id).data !== undefined;
  const [isPickingSite, setIsPickingSite] = useState(false);

  return (
    <Surface style={[styles.card, !hasStartButton && styles.cardWithoutButton]}>
      <View style={styles.header}>
        <AppText variant="heading">Off shift</AppText>
        <Pill label="Location not shared" />
      </View>
      <View>
        {sites.length > 1 && (
          <ListRow
            leading={<IconTile icon={Building2Icon} />}
            onPress={() => setIsPickingSite(true)}
            subtitle={`You work at ${sites.length} sites`}
            title="Change site"
          />
        )}
        <ListRow
          leading={<IconTile icon={RouteIcon} />}
          subtitle={describePatrol(site, progress)}
          title={
            hasCheckpointList
              ? formatCount(progress.stops.length, 'checkpoint')
              : 'Checkpoints not loaded yet'
          }
        />
        {lastShift && (
          <ListRow
            leading={<IconTile icon={HistoryIcon} />}
            subtitle={describeLastShift(lastShift, site, progress)}
            title="Last shift"
          />
        )}
      </View>
      {hasStartButton && <StartShiftButton siteId={site.id} />}
      <OptionSheet
        isVisible={isPickingSite}
        onChange={(siteId) => store.dispatch(selectSite(siteId))}
        onClose={() => setIsPickingSite(false)}
        options={sites.map(({ id, name }) => ({ label: name, value: id }))}
        title="Where are you tonight?"
        value={site.id}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  cardWithoutButton: { paddingBottom: spacing.tiny },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
});
