import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Separator } from '@/components/atoms/Separator';
import { ScanRecordRow } from '@/components/molecules/ScanRecordRow';
import { Sheet } from '@/components/organisms/Sheet';
import { formatUnambiguousTime } from '@/utils/recordLabels';
import { formatCount } from '@/utils/textFormats';

import { RoundGrid } from './RoundGrid';

function describeScans({ isCounted, isMissed, scans }: Schemas['SummaryCheckpoint']): string {
  if (scans.length === 0) {
    return isMissed ? 'Missed. Nobody scanned it between 18:00 and 08:00.' : 'Not scanned yet.';
  }
  const scanCount = formatCount(scans.length, 'scan');
  return isCounted ? scanCount : `${scanCount}, not counted in the night’s figure`;
}

interface Props {
  checkpoint: Schemas['SummaryCheckpoint'];
  onClose: () => void;
  rounds: Schemas['SummaryRound'][];
  timezone: string;
}

export function CheckpointScansSheet({
  checkpoint,
  onClose,
  rounds,
  timezone,
}: Props): ReactElement {
  return (
    <Sheet isVisible onClose={onClose} subtitle={describeScans(checkpoint)} title={checkpoint.name}>
      <RoundGrid results={checkpoint.roundResults} rounds={rounds} timezone={timezone} />
      <View>
        {checkpoint.scans.map(({ flags, guardName, offline, scannedAt }, index) => (
          <View key={index}>
            <Separator />
            <ScanRecordRow
              flags={flags}
              subtitle={offline ? `${guardName} · Scanned offline` : guardName}
              title={formatUnambiguousTime(scannedAt, timezone)}
            />
          </View>
        ))}
      </View>
      <Button label="Done" onPress={onClose} variant="secondary" />
    </Sheet>
  );
}
