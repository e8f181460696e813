import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';

interface Props {
  isOn: boolean;
  leading?: ReactNode;
  onChange: (isOn: boolean) => void;
  subtitle?: string;
  title: string;
}

/** The whole row is the switch, which is easier to hit than the track. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  return (
    <Touchable
      aria-checked={isOn}
      aria-label={rowProps.title}
      onPress={() => onChange(!isOn)}
      role="switch"
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.onTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  onTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { backgroundColor: colors.white, borderRadius: radii.round, height: 24, width: 24 },
  track: { backgroundColor: colors.border, borderRadius: radii.round, padding: 3, width: 50 },
});
