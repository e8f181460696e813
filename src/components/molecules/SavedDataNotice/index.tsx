import type { ReactElement } from 'react';

import CloudOffIcon from 'lucide-react-native/icons/cloud-off';

import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { formatDuration } from '@/utils/timeFormats';

interface Props {
  query: { dataUpdatedAt: number; isRefetchError: boolean; refetch: () => unknown };
}

/** Says how old the data on screen is when it could not be refreshed. */
export function SavedDataNotice({ query }: Props): null | ReactElement {
  if (!query.isRefetchError) {
    return null;
  }
  const ageMs = Date.now() - query.dataUpdatedAt;
  const age = ageMs < 60_000 ? 'a moment' : formatDuration(ageMs);
  return (
    <NoticeBanner
      icon={CloudOffIcon}
      message={`Could not refresh. Saved ${age} ago.`}
      onPress={() => query.refetch()}
    />
  );
}
