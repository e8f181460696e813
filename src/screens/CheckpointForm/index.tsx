import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormField } from '@/components/molecules/FormField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { FormScreen } from '@/components/templates/FormScreen';
import { fieldRules } from '@/data/generated/fieldRules';
import { useSaveCheckpoint } from '@/hooks/checkpoints';
import { defineTextField } from '@/utils/formFields';

import { PositionField } from './PositionField';

const rules = fieldRules.CheckpointCreate;

const schema = z.object({
  active: z.boolean(),
  instructions: defineTextField(rules.instructions),
  name: defineTextField(rules.name, "Enter the checkpoint's name"),
  order: z
    .string()
    .trim()
    .refine(
      (text) => /^\d*$/.test(text) && Number(text) <= rules.order.maximum,
      `Enter a whole number up to ${rules.order.maximum}`,
    ),
  position: z.object({ lat: z.number().nullable(), lng: z.number().nullable() }),
});

export function CheckpointFormScreen({ route }: StackScreenProps<'CheckpointForm'>): ReactElement {
  const { checkpoint, siteId } = route.params;
  const saving = useSaveCheckpoint(siteId, checkpoint?.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      active: checkpoint?.active ?? true,
      instructions: checkpoint?.instructions ?? '',
      name: checkpoint?.name ?? '',
      order: String(checkpoint?.order ?? ''),
      position: { lat: checkpoint?.lat ?? null, lng: checkpoint?.lng ?? null },
    },
    resolver: zodResolver(schema),
  });
  const submitForm = handleSubmit(({ instructions, order, position, ...values }) =>
    saving.mutate({
      ...values,
      ...position,
      instructions: instructions || null,
      order: order ? Number(order) : undefined,
    }),
  );

  return (
    <FormScreen
      hasChanges={formState.isDirty}
      mutation={saving}
      onSubmit={submitForm}
      submitLabel="Save checkpoint"
      title={checkpoint ? 'Edit checkpoint' : 'New checkpoint'}
    >
      <FormField
        characterLimit={rules.name.maxLength}
        control={control}
        label="Checkpoint name"
        name="name"
      />
      <FormField
        characterLimit={rules.instructions.maxLength}
        control={control}
        label="Instructions"
        multiline
        name="instructions"
        placeholder="What to check here (optional)"
      />
      <FormField
        control={control}
        inputMode="numeric"
        label="Order in the patrol"
        name="order"
        placeholder={checkpoint ? 'Unchanged' : 'Last'}
      />
      <Controller
        control={control}
        name="position"
        render={({ field }) => <PositionField onChange={field.onChange} position={field.value} />}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              isOn={field.value}
              onChange={field.onChange}
              subtitle="Turn off to leave it out of the patrol."
              title="Active"
            />
          </RowGroup>
        )}
      />
    </FormScreen>
  );
}
