import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { FloatingSosButton } from '@/components/organisms/FloatingSosButton';
import { ScreenBody } from '@/components/templates/ScreenBody';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useAccount } from '@/hooks/account/contexts';

import { TabBanners } from './TabBanners';

const FLOATING_BUTTON_AREA_HEIGHT = 88;

interface Props {
  /** At the right of the title. */
  accessory?: ReactNode;
  /** A ScrollBody or a RowList. */
  children: ReactNode;
  /** The main action, fixed above the tab bar. */
  footer?: ReactNode;
  /** The body keeps its bottom right corner free, so the SOS button needs no row of its own. */
  hasFreeCorner?: boolean;
  overline?: string;
  /** The screen shows the SOS button or the open alerts itself. */
  showsOwnSos?: boolean;
  title: string;
}

function SosHint(): ReactElement {
  return (
    <AppText color="textSecondary" style={styles.sosHint} variant="caption">
      In danger? Hold for 2 seconds
    </AppText>
  );
}

export function TabScreen({
  accessory,
  children,
  footer,
  hasFreeCorner,
  overline,
  showsOwnSos,
  title,
}: Props): ReactElement {
  const { role } = useAccount();
  const hasSosButton = role === 'guard' && !showsOwnSos;
  const isSosButtonFloating = hasSosButton && hasFreeCorner;

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline !== undefined && (
            <AppText color="textSecondary" numberOfLines={1} variant="caption">
              {overline}
            </AppText>
          )}
          <AppText numberOfLines={2} role="heading" variant="title">
            {title}
          </AppText>
        </View>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      <TabBanners hasSosBanner={role === 'admin' && !showsOwnSos} />
      <ScreenBody bottomOverlap={isSosButtonFloating ? FLOATING_BUTTON_AREA_HEIGHT : 0}>
        {children}
      </ScreenBody>
      {(hasSosButton || Boolean(footer)) && (
        <View style={[styles.footer, isSosButtonFloating && styles.floatingFooter]}>
          {!isSosButtonFloating && <View style={styles.mainAction}>{footer || <SosHint />}</View>}
          {hasSosButton && <FloatingSosButton />}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  accessory: { alignItems: 'center', flexDirection: 'row', gap: spacing.small, maxWidth: '48%' },
  floatingFooter: { bottom: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingBottom: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: 76,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
  mainAction: { flex: 1 },
  sosHint: { textAlign: 'right' },
  titles: { flex: 1 },
});
