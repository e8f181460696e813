import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '@/data/types';

import CheckIcon from 'lucide-react-native/icons/check';
import FlagIcon from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { SCAN_FLAG_LABELS } from '@/utils/recordLabels';

const TILE_SIZE = 40;

interface Props {
  flags: Schemas['ScanFlag'][];
  subtitle: string;
  title: string;
  trailing?: ReactNode;
}

export function ScanRecordRow({ flags, ...rowProps }: Props): ReactElement {
  const isFlagged = flags.length > 0;
  return (
    <>
      <ListRow
        {...rowProps}
        leading={
          <IconTile
            icon={isFlagged ? FlagIcon : CheckIcon}
            size={TILE_SIZE}
            tone={isFlagged ? 'warning' : 'success'}
          />
        }
      />
      {isFlagged && (
        <View style={styles.flags}>
          {flags.map((flag) => (
            <Pill key={flag} label={SCAN_FLAG_LABELS[flag]} tone="warning" />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: -spacing.tiny,
    paddingBottom: spacing.medium,
    paddingLeft: TILE_SIZE + spacing.medium,
  },
});
