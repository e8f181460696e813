import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';

import GlobeIcon from 'lucide-react-native/icons/globe';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import UsersIcon from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { CompletionRing } from '@/components/atoms/CompletionRing';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';
import { Surface } from '@/components/atoms/Surface';
import { Touchable } from '@/components/atoms/Touchable';
import { useCompletionQuery } from '@/hooks/summary';
import { formatRoundInterval } from '@/utils/rounds';
import { formatSiteStaff, formatTimezone } from '@/utils/textFormats';

const RING_SIZE = 96;

interface Props {
  site: Site;
}

function TonightCompletion({ site }: Props): ReactElement {
  const { data: completion, errorUpdateCount, refetch } = useCompletionQuery(site.id);

  if (completion) {
    return (
      <CompletionRing
        caption="tonight"
        count={completion.scannedCount}
        size={RING_SIZE}
        total={completion.totalCount}
      />
    );
  }
  // Each poll clears the query's `error` while it runs, so the count keeps Retry on screen.
  if (errorUpdateCount > 0) {
    return (
      <Touchable
        aria-label="Retry loading tonight’s figure"
        onPress={() => refetch()}
        style={styles.retry}
      >
        <RotateCwIcon color={colors.warning} size={22} />
        <AppText allowFontScaling={false} color="warning" variant="captionStrong">
          Retry
        </AppText>
      </Touchable>
    );
  }
  return <SkeletonBlock borderRadius={radii.round} height={RING_SIZE} width={RING_SIZE} />;
}

export function SiteOverview({ site }: Props): ReactElement {
  const facts = [
    // A zero-width space lets the name wrap after a slash, and not in the middle of the city.
    { icon: GlobeIcon, text: formatTimezone(site.timezone).replace(/\//g, '/\u200B') },
    { icon: RepeatIcon, text: formatRoundInterval(site.roundIntervalMinutes) },
    { icon: UsersIcon, text: formatSiteStaff(site) },
  ];

  return (
    <Surface style={styles.overview}>
      <TonightCompletion site={site} />
      <View style={styles.facts}>
        {facts.map(({ icon: Icon, text }) => (
          <View key={text} style={styles.fact}>
            <Icon color={colors.textSecondary} size={16} />
            <AppText color="textSecondary" style={styles.factText} variant="caption">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  facts: { flex: 1, gap: spacing.small },
  factText: { flex: 1, minWidth: 0 },
  overview: { alignItems: 'center', flexDirection: 'row', gap: spacing.large },
  retry: {
    alignItems: 'center',
    backgroundColor: tintColor('warning'),
    borderRadius: radii.round,
    gap: spacing.tiny,
    height: RING_SIZE,
    justifyContent: 'center',
    width: RING_SIZE,
  },
});
