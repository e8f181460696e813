import type { ReactElement } from 'react';

import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';

import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { StateMessage } from '@/components/molecules/StateMessage';
import { describeError } from '@/utils/errorMessages';

interface Props {
  isErrorCompact?: boolean;
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactElement;
}

/** What a screen shows while its query has no data: a skeleton, or the error with Retry. */
export function QueryFallback({
  isErrorCompact,
  query,
  skeleton = <RowsSkeleton />,
}: Props): ReactElement {
  if (!query.error || query.isFetching) {
    return skeleton;
  }
  return (
    <StateMessage
      action={{ icon: RotateCwIcon, label: 'Retry', onPress: () => query.refetch() }}
      icon={CloudOffIcon}
      isCompact={isErrorCompact}
      message={describeError(query.error)}
      title="Could not load this"
      tone="warning"
    />
  );
}
