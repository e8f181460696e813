import type { ReactElement } from 'react';
import type { HistoryGroup } from '@/utils/historyRecords';

import { Pill } from '@/components/atoms/Pill';
import { ListHeading } from '@/components/molecules/ListHeading';
import { useAccount } from '@/hooks/account/contexts';
import { formatShiftTimes } from '@/utils/recordLabels';
import { toZonedTime } from '@/utils/timeFormats';

interface Props {
  group: HistoryGroup;
  isFirst: boolean;
}

export function GroupHeading({ group: { shift, site, startedAt }, isFirst }: Props): ReactElement {
  const { clock } = useAccount();
  const date = toZonedTime(startedAt, site?.timezone);
  const isThisYear = date.year === toZonedTime(clock.getTime(), site?.timezone).year;
  const details = [site?.name, shift ? formatShiftTimes(shift, site?.timezone) : 'Off shift'];

  return (
    <ListHeading
      isFirst={isFirst}
      subtitle={details.filter(Boolean).join(' · ')}
      title={date.toFormat(isThisYear ? 'ccc d LLL' : 'ccc d LLL yyyy')}
      trailing={shift && !shift.endedAt && <Pill hasDot label="In progress" tone="success" />}
    />
  );
}
