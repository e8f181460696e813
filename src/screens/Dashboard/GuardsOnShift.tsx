import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';
import type { TrackedGuard } from './guardPositions';

import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';
import { ListRow } from '@/components/molecules/ListRow';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { RowGroup } from '@/components/molecules/RowGroup';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { SectionTitle } from '@/components/molecules/SectionTitle';
import { MapArea } from '@/components/organisms/MapArea';
import { RowList } from '@/components/organisms/RowList';
import { FullScreenModal } from '@/components/templates/FullScreenModal';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useOpenSosQuery } from '@/hooks/alerts';
import { useGuardsOnShiftQuery } from '@/hooks/shift';
import { useSitesQuery } from '@/hooks/sites';
import { formatAge, formatDuration } from '@/utils/timeFormats';

import { buildGuardPins, buildTrackedGuards } from './guardPositions';
import { GuardRow } from './GuardRow';

const MAP_HEIGHT = 196;
/** The section is part of a list's header, which mounts all of its rows. */
const MAX_ROW_COUNT = 3;

interface Props {
  /** Undefined means all sites. */
  siteId: string | undefined;
}

function MapPill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={styles.pillBackground}>
      <Pill hasDot label={label} tone={tone} />
    </View>
  );
}

function StatusPills({ guards }: { guards: TrackedGuard[] }): ReactElement {
  const liveCount = guards.filter(({ status }) => status === 'live').length;
  const staleAges = guards
    .filter(({ status }) => status === 'stale')
    .map(({ positionAgeMs }) => positionAgeMs ?? 0);
  return (
    <>
      {liveCount > 0 && <MapPill label={`${liveCount} live`} tone="success" />}
      {staleAges.length > 0 && (
        <MapPill
          label={`${staleAges.length} stale, ${formatDuration(Math.max(...staleAges))}`}
          tone="warning"
        />
      )}
    </>
  );
}

export function GuardsOnShiftSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock borderRadius={radii.card} height={MAP_HEIGHT} />
      <RowsSkeleton rowCount={1} />
    </>
  );
}

export function GuardsOnShift({ siteId }: Props): ReactElement {
  const query = useGuardsOnShiftQuery(siteId);
  const sites = useSitesQuery().data ?? [];
  const openAlerts = useOpenSosQuery().data ?? [];
  const now = useCurrentTime(10_000);
  const [isListOpen, setIsListOpen] = useState(false);

  // The failure stays on screen between polls, each of which clears `query.error` while it runs.
  if (!query.data && query.errorUpdateCount === 0) {
    return <GuardsOnShiftSkeleton />;
  }

  const guards = buildTrackedGuards(query.data ?? [], openAlerts, now);
  const pins = buildGuardPins(
    guards,
    openAlerts.filter((alert) => !siteId || alert.siteId === siteId),
  );
  const hasManySites = !siteId && sites.length > 1;
  const renderRow = (guard: TrackedGuard): ReactElement => (
    <GuardRow
      guard={guard}
      key={guard.shiftId}
      now={now}
      siteName={hasManySites ? sites.find(({ id }) => id === guard.siteId)?.name : undefined}
    />
  );
  const emptyRow = (
    <ListRow
      leading={<IconTile icon={MoonStarIcon} />}
      subtitle="Guards appear on the map when they start a shift."
      title="Nobody is on shift"
    />
  );

  return (
    <>
      {(guards.length > 0 || pins.length > 0) && (
        <MapArea emptyMessage="No position has come in yet." height={MAP_HEIGHT} pins={pins}>
          <StatusPills guards={guards} />
        </MapArea>
      )}
      <SectionTitle title="On shift" />
      {(query.isError || !query.data) && (
        <NoticeBanner
          icon={CloudOffIcon}
          message={
            query.data
              ? `Not updating. Last loaded ${formatAge(Date.now() - query.dataUpdatedAt)}.`
              : 'Could not load the guards. Tap to retry.'
          }
          onPress={() => query.refetch()}
        />
      )}
      {query.data && (
        <RowGroup>
          {guards.length === 0 && emptyRow}
          {guards.slice(0, MAX_ROW_COUNT).map(renderRow)}
          {guards.length > MAX_ROW_COUNT && (
            <Button
              label={`See all ${guards.length} guards`}
              onPress={() => setIsListOpen(true)}
              variant="link"
            />
          )}
        </RowGroup>
      )}
      <FullScreenModal isVisible={isListOpen} onClose={() => setIsListOpen(false)} title="On shift">
        <RowList
          emptyState={emptyRow}
          getKey={(guard) => guard.shiftId}
          items={guards}
          query={query}
          renderRow={renderRow}
        />
      </FullScreenModal>
    </>
  );
}

const styles = StyleSheet.create({
  pillBackground: { backgroundColor: colors.background, borderRadius: radii.round },
});
