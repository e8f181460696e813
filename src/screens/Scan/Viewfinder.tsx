import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors } from '@/assets/theme';

const CORNERS_PATH =
  'M3 58V27A24 24 0 0 1 27 3h31M192 3h31a24 24 0 0 1 24 24v31M247 192v31a24 24 0 0 1-24 24h-31M58 247H27a24 24 0 0 1-24-24v-31';

interface Props {
  color: ColorName;
}

export function Viewfinder({ color }: Props): ReactElement {
  return (
    <View style={styles.area}>
      <View style={styles.corners}>
        <Svg height="100%" viewBox="0 0 250 250" width="100%">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            strokeWidth={5}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  corners: { flexShrink: 1, height: 250, width: 250 },
});
