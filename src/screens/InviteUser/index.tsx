import type { ReactElement } from 'react';
import type { Role } from '@/data/types';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { EMAIL_INPUT_PROPS, FormField } from '@/components/molecules/FormField';
import { SectionTitle } from '@/components/molecules/SectionTitle';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SiteChips } from '@/components/molecules/SiteChips';
import { FormScreen } from '@/components/templates/FormScreen';
import { fieldRules } from '@/data/generated/fieldRules';
import { useSitesQuery } from '@/hooks/sites';
import { useInviteUser } from '@/hooks/users';
import { defineTextField, emailField } from '@/utils/formFields';
import { ROLE_LABELS } from '@/utils/textFormats';

const ROLES = ['guard', 'secretary', 'admin'] as const;
const ROLE_OPTIONS = ROLES.map((role) => ({ label: ROLE_LABELS[role], value: role }));
const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Manages sites and people, and receives SOS alerts.',
  guard: 'Patrols, scans checkpoints and files reports.',
  secretary: "Reads the site's summary and reports. Changes nothing.",
};

const schema = z.object({
  email: emailField,
  name: defineTextField(fieldRules.UserInvite.name, 'Enter their name'),
  role: z.enum(ROLES),
  siteIds: z.array(z.string()),
});

export function InviteUserScreen({
  navigation,
  route,
}: StackScreenProps<'InviteUser'>): ReactElement {
  const sites = useSitesQuery().data ?? [];
  const siteId = route.params.siteId ?? (sites.length === 1 ? sites[0]?.id : undefined);
  const invitation = useInviteUser();
  const { control, formState, handleSubmit, setValue, watch } = useForm<z.infer<typeof schema>>({
    defaultValues: { email: '', name: '', role: 'guard', siteIds: siteId ? [siteId] : [] },
    resolver: zodResolver(schema),
  });

  return (
    <FormScreen
      hasChanges={formState.isDirty}
      mutation={invitation}
      onSubmit={handleSubmit((values) => invitation.mutate(values))}
      onSuccess={() =>
        invitation.data && navigation.replace('InvitationCode', { invitation: invitation.data })
      }
      submitLabel="Send invitation"
      title="Invite someone"
    >
      <FormField autoCapitalize="words" control={control} label="Full name" name="name" />
      <FormField {...EMAIL_INPUT_PROPS} control={control} label="E-mail" name="email" />
      <View style={styles.section}>
        <SectionTitle title="Role" />
        <SegmentedControl
          label="Role"
          onChange={(role) => setValue('role', role, { shouldDirty: true })}
          options={ROLE_OPTIONS}
          value={watch('role')}
        />
        <AppText color="textSecondary" variant="caption">
          {ROLE_DESCRIPTIONS[watch('role')]}
        </AppText>
      </View>
      <View style={styles.section}>
        <SectionTitle title="Sites" />
        <SiteChips
          onChange={(siteIds) => setValue('siteIds', siteIds, { shouldDirty: true })}
          siteIds={watch('siteIds')}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
});
