import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';

import GlobeIcon from 'lucide-react-native/icons/globe';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import UsersIcon from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { CompletionRing } from '@/components/atoms/CompletionRing';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';
import { Surface } from '@/components/atoms/Surface';
import { useCompletionQuery } from '@/hooks/summary';
import { formatRoundInterval } from '@/utils/rounds';
import { formatSiteStaff, formatTimezone } from '@/utils/textFormats';

const RING_SIZE = 96;

interface Props {
  site: Site;
}

export function SiteOverview({ site }: Props): ReactElement {
  const completion = useCompletionQuery(site.id).data;
  const facts = [
    { icon: GlobeIcon, text: formatTimezone(site.timezone) },
    { icon: RepeatIcon, text: formatRoundInterval(site.roundIntervalMinutes) },
    { icon: UsersIcon, text: formatSiteStaff(site) },
  ];

  return (
    <Surface style={styles.overview}>
      {completion ? (
        <CompletionRing
          caption="tonight"
          count={completion.scannedCount}
          size={RING_SIZE}
          total={completion.totalCount}
        />
      ) : (
        <SkeletonBlock borderRadius={radii.round} height={RING_SIZE} width={RING_SIZE} />
      )}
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
  factText: { flex: 1 },
  overview: { alignItems: 'center', flexDirection: 'row', gap: spacing.large },
});
