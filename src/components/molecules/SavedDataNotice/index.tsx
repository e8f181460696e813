import type { ReactElement } from 'react';

import CloudOffIcon from 'lucide-react-native/icons/cloud-off';

import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { formatAge } from '@/utils/timeFormats';

interface Props {
  query: { dataUpdatedAt: number; isRefetchError: boolean; refetch: () => unknown };
}

/** Says how old the data on screen is when it could not be refreshed. */
export function SavedDataNotice({ query }: Props): null | ReactElement {
  if (!query.isRefetchError) {
    return null;
  }
  return (
    <NoticeBanner
      icon={CloudOffIcon}
      message={`Showing what was saved ${formatAge(Date.now() - query.dataUpdatedAt)}`}
      onPress={() => query.refetch()}
    />
  );
}
