import type { ReactElement } from 'react';
import type { HistoryRecord } from '@/utils/historyRecords';

import { useNavigation } from '@react-navigation/native';
import PlayIcon from 'lucide-react-native/icons/play';
import SirenIcon from 'lucide-react-native/icons/siren';
import XIcon from 'lucide-react-native/icons/x';

import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { IncidentRow } from '@/components/molecules/IncidentRow';
import { ListRow } from '@/components/molecules/ListRow';
import { ScanRecordRow } from '@/components/molecules/ScanRecordRow';
import { CATEGORY_APPEARANCE, SEVERITY_APPEARANCE } from '@/utils/incidentLabels';
import { formatSosOutcome, formatUnambiguousTime } from '@/utils/recordLabels';

interface Props {
  record: HistoryRecord;
}

export function HistoryRecordRow({ record }: Props): ReactElement {
  const navigation = useNavigation();
  const timezone = record.site?.timezone;
  const time = formatUnambiguousTime(record.at, timezone);
  const waitingPill = record.syncState && <Pill label="To send" tone="warning" />;

  // A refused report returns to draft and an SOS is never refused, so this is a scan or a shift.
  if (record.syncState === 'failed') {
    return (
      <ListRow
        leading={<IconTile icon={XIcon} tone="dangerText" />}
        onPress={() => navigation.navigate('UnsentItems')}
        subtitle={`Not accepted · ${time}`}
        title={record.kind === 'scan' ? record.checkpointName : 'Shift start'}
      />
    );
  }

  switch (record.kind) {
    case 'incident': {
      return <IncidentRow incident={record.incident} showsSite />;
    }
    case 'scan': {
      return (
        <ScanRecordRow
          flags={record.flags}
          subtitle={`Scanned ${time}`}
          title={record.checkpointName}
          trailing={waitingPill}
        />
      );
    }
    case 'shift_start': {
      return (
        <ListRow
          leading={<IconTile icon={PlayIcon} />}
          subtitle={time}
          title="Shift started"
          trailing={waitingPill}
        />
      );
    }
    case 'sos': {
      return (
        <ListRow
          leading={<IconTile icon={SirenIcon} tone="dangerText" />}
          subtitle={`Raised ${time}\n${formatSosOutcome(record, timezone)}`}
          title="SOS"
          trailing={waitingPill}
        />
      );
    }
    case 'unsent_report': {
      const { category, severity, title } = record.report;
      return (
        <ListRow
          leading={
            <IconTile
              icon={CATEGORY_APPEARANCE[category].icon}
              tone={SEVERITY_APPEARANCE[severity].tone}
            />
          }
          subtitle={`Reported ${time}`}
          title={title}
          trailing={waitingPill}
        />
      );
    }
  }
}
