import type { ReactElement } from 'react';
import type { Role } from '@/data/types';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormField } from '@/components/molecules/FormField';
import { FormScreen } from '@/components/templates/FormScreen';
import { fieldRules } from '@/data/generated/fieldRules';
import { useSaveProfile } from '@/hooks/profile';
import { defineTextField, optionalPhoneField } from '@/utils/formFields';

const PHONE_HINTS: Record<Role, string> = {
  admin: 'Your guards call this number in an emergency.',
  guard: 'Your admins call this number in an emergency.',
  secretary: 'Your admins can see this number.',
};

const schema = z.object({
  name: defineTextField(fieldRules.ProfileUpdate.name, 'Enter your name'),
  phone: optionalPhoneField,
});

export function ProfileFormScreen({ route }: StackScreenProps<'ProfileForm'>): ReactElement {
  const { profile } = route.params;
  const saving = useSaveProfile();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: profile.name, phone: profile.phone ?? '' },
    resolver: zodResolver(schema),
  });

  return (
    <FormScreen
      hasChanges={formState.isDirty}
      mutation={saving}
      onSubmit={handleSubmit(({ name, phone }) => saving.mutate({ name, phone: phone || null }))}
      submitLabel="Save"
      title="Name and phone"
    >
      <FormField
        autoCapitalize="words"
        autoComplete="name"
        control={control}
        label="Full name"
        name="name"
      />
      <FormField
        autoComplete="tel"
        control={control}
        hint={PHONE_HINTS[profile.role]}
        inputMode="tel"
        label="Phone number"
        name="phone"
      />
    </FormScreen>
  );
}
