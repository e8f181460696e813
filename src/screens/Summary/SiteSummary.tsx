import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';

import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';

import { radii } from '@/assets/theme';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { NightPicker } from '@/components/organisms/NightPicker';
import { RowList } from '@/components/organisms/RowList';
import { useSummaryQuery } from '@/hooks/summary';

import { CheckpointScansSheet } from './CheckpointScansSheet';
import { NightFigures } from './NightFigures';
import { MAP_HEIGHT } from './PeriodMap';
import { buildSummaryItems } from './summaryItems';
import { SummaryItemView } from './SummaryItemView';

const STATE_CAPTIONS = {
  finished: '18:00 to 08:00',
  in_progress: 'In progress, until 08:00',
  upcoming: 'Starts at 18:00',
};

interface Props {
  onPickNight: (night: string) => void;
  /** Undefined until the user picks one. The server then chooses. */
  pickedNight: string | undefined;
  site: Site;
}

export function SiteSummary({ onPickNight, pickedNight, site }: Props): ReactElement {
  const query = useSummaryQuery(site.id, pickedNight);
  const summary = query.data;
  const items = useMemo(() => summary && buildSummaryItems(summary), [summary]);
  const [openItemKey, setOpenItemKey] = useState<string>();
  const openItem = items?.find(({ key }) => key === openItemKey);
  const night = pickedNight ?? summary?.night;

  return (
    <>
      <RowList
        emptyState={<RowsSkeleton />}
        getCardKey={(item) => item.cardKey}
        getItemType={(item) => item.type}
        getKey={(item) => item.key}
        header={
          <>
            {night !== undefined && (
              <NightPicker
                caption={STATE_CAPTIONS[summary?.state ?? 'finished']}
                night={night}
                onChange={onPickNight}
                timezone={site.timezone}
              />
            )}
            {query.isLoading && (
              <>
                {night === undefined && <SkeletonBlock borderRadius={radii.card} height={56} />}
                <SkeletonBlock borderRadius={radii.card} height={120} />
                <SkeletonBlock borderRadius={radii.card} height={MAP_HEIGHT} />
              </>
            )}
            {summary?.isProvisional && (
              <NoticeBanner
                icon={RefreshCwIcon}
                message="Figures may change: a shift is still running or syncing."
                tone={summary.state === 'finished' ? 'warning' : 'accentText'}
              />
            )}
            {summary && <NightFigures summary={summary} />}
          </>
        }
        items={items}
        query={query}
        renderRow={(item, index) => (
          <SummaryItemView
            isFirst={index === 0}
            item={item}
            onOpenCheckpoint={() => setOpenItemKey(item.key)}
            timezone={site.timezone}
          />
        )}
      />
      {openItem?.type === 'checkpoint' && (
        <CheckpointScansSheet
          checkpoint={openItem.checkpoint}
          onClose={() => setOpenItemKey(undefined)}
          rounds={openItem.rounds}
          timezone={site.timezone}
        />
      )}
    </>
  );
}
