import type { ReactElement } from 'react';

import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Chip } from '@/components/atoms/Chip';
import { useSitesQuery } from '@/hooks/sites';

interface Props {
  onChange: (siteIds: string[]) => void;
  siteIds: string[];
}

/** Picks any number of the admin's sites. */
export function SiteChips({ onChange, siteIds }: Props): ReactElement {
  const sites = useSitesQuery().data ?? [];
  return (
    <View aria-label="Sites" role="group" style={styles.chips}>
      {sites.map(({ id, name }) => (
        <Chip
          icon={siteIds.includes(id) ? CheckIcon : undefined}
          isSelected={siteIds.includes(id)}
          key={id}
          label={name}
          onPress={() =>
            onChange(
              siteIds.includes(id) ? siteIds.filter((siteId) => siteId !== id) : [...siteIds, id],
            )
          }
          role="checkbox"
        />
      ))}
      {sites.length === 0 && (
        <AppText color="textSecondary">You have no sites yet. Add them to one later.</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
