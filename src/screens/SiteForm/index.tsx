import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import GlobeIcon from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { FormField } from '@/components/molecules/FormField';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { FormScreen } from '@/components/templates/FormScreen';
import { fieldRules } from '@/data/generated/fieldRules';
import { useAdapters } from '@/hooks/account/contexts';
import { useSaveSite } from '@/hooks/sites';
import { defineTextField } from '@/utils/formFields';
import { formatTimezone } from '@/utils/textFormats';

import { DeleteSiteButton } from './DeleteSiteButton';
import { RoundIntervalField } from './RoundIntervalField';
import { TimezoneSheet } from './TimezoneSheet';

const schema = z.object({
  name: defineTextField(fieldRules.SiteCreate.name, "Enter the site's name"),
  roundIntervalMinutes: z.number().nullable(),
  timezone: z.string(),
});

export function SiteFormScreen({ navigation, route }: StackScreenProps<'SiteForm'>): ReactElement {
  const { site } = route.params;
  const { device } = useAdapters();
  const saving = useSaveSite(site?.id);
  const [isPickingTimezone, setIsPickingTimezone] = useState(false);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    defaultValues: {
      name: site?.name ?? '',
      roundIntervalMinutes: site?.roundIntervalMinutes ?? null,
      timezone: site?.timezone ?? device.getTimezone(),
    },
    resolver: zodResolver(schema),
  });

  function leaveForm(): void {
    if (!site && saving.data) {
      navigation.replace('Site', { siteId: saving.data.id });
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      hasChanges={formState.isDirty}
      mutation={saving}
      onSubmit={handleSubmit((values) => saving.mutate(values))}
      onSuccess={leaveForm}
      submitLabel="Save site"
      title={site ? 'Edit site' : 'New site'}
    >
      <FormField autoCapitalize="words" control={control} label="Site name" name="name" />
      <View style={styles.field}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={GlobeIcon} />}
            onPress={() => setIsPickingTimezone(true)}
            subtitle={formatTimezone(watch('timezone'))}
            title="Time zone"
          />
        </RowGroup>
        <AppText color="textSecondary" variant="caption">
          A night runs from 18:00 to 08:00 in this time zone.
        </AppText>
      </View>
      <RoundIntervalField
        minutes={watch('roundIntervalMinutes')}
        onChange={(minutes) => setValue('roundIntervalMinutes', minutes, { shouldDirty: true })}
      />
      {site && <DeleteSiteButton site={site} />}
      <TimezoneSheet
        isVisible={isPickingTimezone}
        onClose={() => setIsPickingTimezone(false)}
        onSelect={(timezone) => setValue('timezone', timezone, { shouldDirty: true })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
});
