import type { ReactElement } from 'react';
import type { HistoryItem } from './historyItems';

import HistoryIcon from 'lucide-react-native/icons/history';
import { useMemo } from 'react';

import { Button } from '@/components/atoms/Button';
import { DraftRow } from '@/components/molecules/DraftRow';
import { ListHeading } from '@/components/molecules/ListHeading';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { StateMessage } from '@/components/molecules/StateMessage';
import { RowList } from '@/components/organisms/RowList';
import { TabScreen } from '@/components/templates/TabScreen';
import { useDrafts } from '@/hooks/drafts';
import { useHistoryGroups, useHistoryQuery } from '@/hooks/history';

import { GroupHeading } from './GroupHeading';
import { buildHistoryItems } from './historyItems';
import { HistoryRecordRow } from './HistoryRecordRow';

function renderItem(item: HistoryItem, index: number): ReactElement {
  switch (item.type) {
    case 'draft': {
      // The key keeps a recycled row from inheriting another draft's open confirmation.
      return <DraftRow draft={item.draft} key={item.key} />;
    }
    case 'draftsHeading': {
      return <ListHeading isFirst subtitle="Only on this phone" title="Drafts" />;
    }
    case 'groupHeading': {
      return <GroupHeading group={item.group} isFirst={index === 0} />;
    }
    case 'record': {
      return <HistoryRecordRow record={item.record} />;
    }
  }
}

export function HistoryTab(): ReactElement {
  const query = useHistoryQuery();
  const drafts = useDrafts();
  const groups = useHistoryGroups(query.data);
  const items = useMemo(() => buildHistoryItems(drafts, groups), [drafts, groups]);
  const hasOnlyLocalItems = !query.data && items.length > 0;

  return (
    <TabScreen title="My history">
      <RowList
        emptyState={
          <StateMessage
            icon={HistoryIcon}
            message="Start a shift from Home. Your scans, reports and SOS alerts appear here."
            title="Nothing here yet"
          />
        }
        footer={
          <>
            {hasOnlyLocalItems && <QueryFallback query={query} />}
            {query.isFetchingNextPage && <RowsSkeleton rowCount={2} />}
            {query.hasNextPage && query.isError && !query.isFetching && (
              <Button
                label="Load earlier shifts"
                onPress={() => query.fetchNextPage()}
                variant="secondary"
              />
            )}
          </>
        }
        getCardKey={(item) => item.cardKey}
        getItemType={(item) => (item.type === 'record' ? item.record.kind : item.type)}
        getKey={(item) => item.key}
        items={query.data || hasOnlyLocalItems ? items : undefined}
        query={query}
        renderRow={renderItem}
      />
    </TabScreen>
  );
}
