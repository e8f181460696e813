import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabDefinition } from './tabs';

import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';

interface Props extends BottomTabBarProps {
  tabs: TabDefinition[];
}

export function RoleTabBar({ insets, navigation, state, tabs }: Props): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ icon: Icon, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            aria-selected={isSelected}
            key={name}
            onPress={() => navigation.navigate(name)}
            role="tab"
            style={styles.tab}
          >
            <View style={[styles.line, isSelected && styles.selectedLine]} />
            <Icon color={colors[color]} size={24} strokeWidth={1.8} />
            <AppText
              color={color}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
              style={styles.label}
              variant="label"
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.tiny,
  },
  label: { fontSize: 11 },
  line: {
    borderRadius: radii.round,
    height: 3,
    marginBottom: spacing.tiny,
    marginTop: -1,
    width: 44,
  },
  selectedLine: { backgroundColor: colors.accentText },
  // The minimum is the label's width, so "Dashboard" fits among five tabs on a narrow phone.
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.tiny,
    minWidth: sizes.primaryButton,
    paddingBottom: spacing.small,
  },
});
