import type { ReactElement, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { OpenSosBanner } from '@/components/organisms/OpenSosBanner';
import { ScreenBody } from '@/components/templates/ScreenBody';
import { ScreenFrame } from '@/components/templates/ScreenFrame';

/** True for an admin, whose phone must not ring with no sign of the cause on the screen. */
export const HasSosBannerContext = createContext(false);

interface Props {
  /** At the right of the title. */
  accessory?: ReactNode;
  /** A ScrollBody or a RowList. */
  children: ReactNode;
  /** The main action, fixed within reach of the thumb. */
  footer?: ReactNode;
  title: string;
}

/** A pushed screen: Back, a title, a scrolling body and a footer. */
export function StackScreen({ accessory, children, footer, title }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasSosBanner = useContext(HasSosBannerContext);
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton icon={ArrowLeftIcon} label="Back" onPress={() => navigation.goBack()} />
        <AppText numberOfLines={2} role="heading" style={styles.title} variant="heading">
          {title}
        </AppText>
        {accessory}
      </View>
      {hasSosBanner && (
        <View style={styles.banner}>
          <OpenSosBanner />
        </View>
      )}
      <ScreenBody bottomOverlap={footer ? 0 : insets.bottom}>{children}</ScreenBody>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.large) }]}>
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.small,
  },
  title: { flex: 1 },
});
