import type { ReactElement } from 'react';

import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { OptionSheet } from '@/components/organisms/OptionSheet';
import { formatRoundInterval } from '@/utils/rounds';

const OPTIONS = [null, 30, 45, 60, 90, 120, 180, 240].map((minutes) => ({
  label: formatRoundInterval(minutes),
  value: minutes,
}));

interface Props {
  minutes: null | number;
  onChange: (minutes: null | number) => void;
}

export function RoundIntervalField({ minutes, onChange }: Props): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <View style={styles.field}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={RepeatIcon} />}
            onPress={() => setIsPicking(true)}
            subtitle={formatRoundInterval(minutes)}
            title="Rounds"
          />
        </RowGroup>
        <AppText color="textSecondary" variant="caption">
          In each round a guard scans every checkpoint, and you are alerted if one is missed. A
          change applies from the next shift.
        </AppText>
      </View>
      <OptionSheet
        isVisible={isPicking}
        onChange={onChange}
        onClose={() => setIsPicking(false)}
        options={OPTIONS}
        title="Rounds"
        value={minutes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
});
