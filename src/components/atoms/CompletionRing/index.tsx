import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 9;

interface Props {
  caption: string;
  /** By default the accent color, and green once complete. */
  color?: ColorName;
  count: number;
  size?: number;
  total: number;
}

export function CompletionRing({ caption, color, count, size = 108, total }: Props): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const fraction = total > 0 ? count / total : 0;
  const filledFraction = useSharedValue(0);
  useEffect(() => {
    filledFraction.set(withTiming(fraction, { duration: 600 }));
  }, [filledFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));
  const circle = { cx: size / 2, cy: size / 2, fill: 'none', r: radius, strokeWidth: STROKE_WIDTH };
  const countText = `${count}/${total}`;

  return (
    <View
      accessible
      aria-label={`${count} of ${total} ${caption}`}
      role="img"
      style={[styles.ring, { height: size, width: size }]}
    >
      <View style={styles.arc}>
        <Svg height={size} width={size}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={colors[color ?? (fraction === 1 ? 'success' : 'accentText')]}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText allowFontScaling={false} variant={countText.length > 4 ? 'heading' : 'title'}>
        {countText}
      </AppText>
      <AppText allowFontScaling={false} color="textSecondary" variant="caption">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
