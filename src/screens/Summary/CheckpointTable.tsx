import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import CheckIcon from 'lucide-react-native/icons/check';
import FlagIcon from 'lucide-react-native/icons/flag';
import MinusIcon from 'lucide-react-native/icons/minus';
import XIcon from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import { formatCount } from '@/utils/textFormats';
import { formatTime } from '@/utils/timeFormats';

import { getRoundMarksWidth, RoundMarks } from './RoundMarks';
import { countResults } from './roundResults';

const COLUMN_WIDTH = 50;
const MAX_FONT_SCALE = 1.3;

const STATUS_MARKS = {
  flagged: { color: 'warning', icon: FlagIcon },
  missed: { color: 'dangerText', icon: XIcon },
  pending: { color: 'textSecondary', icon: MinusIcon },
  scanned: { color: 'success', icon: CheckIcon },
} as const;

function getStatus({ isMissed, scans }: Schemas['SummaryCheckpoint']): keyof typeof STATUS_MARKS {
  if (scans.length === 0) {
    return isMissed ? 'missed' : 'pending';
  }
  return scans.some(({ flags }) => flags.length > 0) ? 'flagged' : 'scanned';
}

/** The columns after the name grow with the text size, so that they stay aligned. */
function useColumnStyle(width = COLUMN_WIDTH): { minWidth: number } {
  return { minWidth: width * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE) };
}

export function CheckpointTableHeader({ roundCount }: { roundCount: number }): ReactElement {
  const columnStyle = useColumnStyle();
  const roundsStyle = useColumnStyle(getRoundMarksWidth(roundCount));
  const hasRounds = roundCount > 0;
  const textProps = {
    color: 'textSecondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 1,
    variant: 'overline',
  } as const;
  return (
    <View style={styles.row}>
      <AppText {...textProps} style={styles.name}>
        Checkpoint
      </AppText>
      <AppText {...textProps} style={hasRounds ? roundsStyle : columnStyle}>
        {hasRounds ? 'Rounds' : 'Scans'}
      </AppText>
      <AppText {...textProps} style={[columnStyle, styles.lastScanHeading]}>
        Last
      </AppText>
    </View>
  );
}

interface Props {
  checkpoint: Schemas['SummaryCheckpoint'];
  onPress: () => void;
  timezone: string;
}

export function CheckpointTableRow({ checkpoint, onPress, timezone }: Props): ReactElement {
  const { isMissed, name, roundResults, scans } = checkpoint;
  const columnStyle = useColumnStyle();
  const roundsStyle = useColumnStyle(getRoundMarksWidth(roundResults.length));
  const hasRounds = roundResults.length > 0;
  const { scannedCount, totalCount } = countResults(roundResults);
  const status = getStatus(checkpoint);
  const { color, icon: Icon } = STATUS_MARKS[status];
  const lastScan = scans.at(-1);
  const unscannedText = isMissed ? 'Missed' : 'Not yet';
  const lastScanText = lastScan ? formatTime(lastScan.scannedAt, timezone) : unscannedText;
  const spokenParts = [
    name,
    ...(totalCount > 0 ? [`${scannedCount} of ${formatCount(totalCount, 'round')}`] : []),
    lastScan ? `${formatCount(scans.length, 'scan')}, last at ${lastScanText}` : unscannedText,
    ...(status === 'flagged' ? ['flagged'] : []),
  ];

  return (
    <Touchable aria-label={spokenParts.join(', ')} onPress={() => onPress()} style={styles.row}>
      <AppText style={styles.name} variant="bodyStrong">
        {name}
      </AppText>
      {hasRounds ? (
        <View style={[roundsStyle, styles.rounds]}>
          <RoundMarks maxFontScale={MAX_FONT_SCALE} results={roundResults} />
        </View>
      ) : (
        <View style={[columnStyle, styles.scans]}>
          <Icon color={colors[color]} size={16} />
          {lastScan && (
            <AppText color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} variant="captionStrong">
              {scans.length}
            </AppText>
          )}
        </View>
      )}
      <View style={[columnStyle, styles.lastScan]}>
        {hasRounds && status === 'flagged' && <Icon color={colors[color]} size={14} />}
        <AppText
          color={isMissed ? 'dangerText' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="caption"
        >
          {lastScanText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lastScan: { alignItems: 'flex-end' },
  lastScanHeading: { textAlign: 'right' },
  name: { flex: 1 },
  rounds: { alignItems: 'center', flexDirection: 'row' },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
  },
  scans: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
