import type { ReactElement, ReactNode } from 'react';
import type { IncidentListItem } from '@/data/incidents';
import type { DateOption, StatusOption } from './incidentFilters';

import SearchXIcon from 'lucide-react-native/icons/search-x';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IncidentRow } from '@/components/molecules/IncidentRow';
import { StateMessage } from '@/components/molecules/StateMessage';
import { FilterChip } from '@/components/organisms/FilterChip';
import { NightPicker } from '@/components/organisms/NightPicker';
import { RowList } from '@/components/organisms/RowList';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useIncidentsQuery } from '@/hooks/incidents';
import { useSite, useSitesQuery } from '@/hooks/sites';
import { addNights, getCurrentNight } from '@/utils/nights';

import {
  buildDateFilter,
  buildStatusFilter,
  DATE_OPTIONS,
  STATUS_OPTIONS,
} from './incidentFilters';
import { useScrollToNewSos } from './useScrollToNewSos';

interface Props {
  header: ReactNode;
  /** Undefined for all of the admin's sites. */
  siteId: string | undefined;
}

/** The dashboard's scrolling list: `header`, then the incidents under their filters. */
export function IncidentFeed({ header, siteId }: Props): ReactElement {
  const { queryClient } = useAccount();
  const listRef = useScrollToNewSos<IncidentListItem>();
  const sites = useSitesQuery().data ?? [];
  const timezone = (useSite(siteId) ?? sites[0])?.timezone ?? 'UTC';
  const currentNight = getCurrentNight(useCurrentTime(60_000), timezone);
  const [statusOption, setStatusOption] = useState<StatusOption>('open');
  const [dateOption, setDateOption] = useState<DateOption>('any');
  const [pickedNight, setPickedNight] = useState(() => addNights(currentNight, -1));
  const query = useIncidentsQuery({
    siteId,
    ...buildStatusFilter(statusOption),
    ...buildDateFilter(dateOption, currentNight, pickedNight),
  });
  const hasDefaultFilters = statusOption === 'open' && dateOption === 'any';

  return (
    <RowList
      emptyState={
        hasDefaultFilters ? (
          <StateMessage
            icon={ShieldCheckIcon}
            isCompact
            message="Reports appear here as guards submit them."
            title="No open incidents"
            tone="success"
          />
        ) : (
          <StateMessage
            icon={SearchXIcon}
            isCompact
            message="Try another status or date."
            title="No incidents match"
          />
        )
      }
      getKey={({ id }) => id}
      header={
        <>
          {header}
          <View style={styles.titleRow}>
            <AppText role="heading" style={styles.title} variant="heading">
              Incidents
            </AppText>
            <View style={styles.filters}>
              <FilterChip
                onChange={setStatusOption}
                options={STATUS_OPTIONS}
                title="Status"
                value={statusOption}
              />
              <FilterChip
                onChange={setDateOption}
                options={DATE_OPTIONS}
                title="Date"
                value={dateOption}
              />
            </View>
          </View>
          {dateOption === 'pickedNight' && (
            <NightPicker
              caption="08:00 to 08:00"
              night={pickedNight}
              onChange={setPickedNight}
              timezone={timezone}
            />
          )}
        </>
      }
      isErrorCompact
      items={query.data}
      // A pull also refreshes the sections in `header`.
      query={{ ...query, refetch: () => queryClient.invalidateQueries() }}
      ref={listRef}
      renderRow={(incident) => (
        <IncidentRow incident={incident} showsSite={!siteId && sites.length > 1} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.small, maxWidth: '100%' },
  title: { flexGrow: 1 },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    marginTop: spacing.tiny,
  },
});
