import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import HourglassIcon from 'lucide-react-native/icons/hourglass';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useDeletionRequestsQuery } from '@/hooks/deletionRequests';
import { formatDaysLeft } from '@/utils/textFormats';

export function DeletionRequestRows(): null | ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime(60_000);
  const {
    data: requests,
    fetchNextPage,
    hasNextPage,
  } = useDeletionRequestsQuery({ state: 'open' });
  if (!requests?.length) {
    return null;
  }
  return (
    <RowGroup>
      {requests.map((request) => (
        <ListRow
          key={request.id}
          leading={<IconTile icon={HourglassIcon} tone="warning" />}
          onPress={() => navigation.navigate('DeletionReview', { request })}
          subtitle={`Asks for deletion. ${formatDaysLeft(request.dueAt, now)}.`}
          title={request.user.name}
        />
      ))}
      {hasNextPage && <Button label="Show older requests" onPress={fetchNextPage} variant="link" />}
    </RowGroup>
  );
}
