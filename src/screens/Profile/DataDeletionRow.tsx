import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import EraserIcon from 'lucide-react-native/icons/eraser';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useDeletionRequestsQuery } from '@/hooks/deletionRequests';
import { formatDaysLeft } from '@/utils/textFormats';

export function DataDeletionRow(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const now = useCurrentTime(60_000);
  const request = useDeletionRequestsQuery({ limit: 1, userId }).data?.[0];
  const subtitles = request && {
    done: undefined,
    open: `Requested. ${formatDaysLeft(request.dueAt, now)}.`,
    rejected: 'Your last request was declined',
  };

  return (
    <ListRow
      leading={<IconTile icon={EraserIcon} tone={request ? 'warning' : 'textSecondary'} />}
      onPress={() => navigation.navigate('DataDeletion')}
      subtitle={request && subtitles?.[request.state]}
      title="Request data deletion"
    />
  );
}
