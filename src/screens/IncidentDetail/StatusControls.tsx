import type { ReactElement } from 'react';
import type { Incident } from '@/data/incidents';

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/atoms/Button';
import { InlineError } from '@/components/atoms/InlineError';
import { FormField } from '@/components/molecules/FormField';
import { Sheet } from '@/components/organisms/Sheet';
import { UnsavedChangesPrompt } from '@/components/organisms/UnsavedChangesPrompt';
import { fieldRules } from '@/data/generated/fieldRules';
import { useChangeIncidentStatus } from '@/hooks/incidents';
import { describeError } from '@/utils/errorMessages';
import { defineTextField } from '@/utils/formFields';

const NOTE_RULE = fieldRules.IncidentStatusUpdate.note;

const schema = z.object({ note: defineTextField(NOTE_RULE, 'Say how this was resolved') });

interface Props {
  incident: Incident;
}

/** The admin's next step for an incident that is not closed. */
export function StatusControls({ incident }: Props): ReactElement {
  return incident.status === 'submitted' ? (
    <ReviewControl incident={incident} />
  ) : (
    <ClosingControl incident={incident} />
  );
}

function ReviewControl({ incident }: Props): ReactElement {
  const statusChange = useChangeIncidentStatus(incident.id);
  return (
    <>
      <InlineError message={statusChange.error && describeError(statusChange.error)} />
      <Button
        isBusy={statusChange.isPending}
        label="Start review"
        onPress={() => statusChange.mutate({ status: 'under_review' })}
      />
    </>
  );
}

function ClosingControl({ incident }: Props): ReactElement {
  const statusChange = useChangeIncidentStatus(incident.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { note: '' },
    resolver: zodResolver(schema),
  });
  return (
    <>
      <Button label="Close with a note" onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        subtitle="The guard and the secretary can read your note. A closed incident cannot be reopened."
        title={`Close incident ${incident.number}`}
      >
        <FormField
          characterLimit={NOTE_RULE.maxLength}
          control={control}
          label="Closing note"
          multiline
          name="note"
        />
        <InlineError message={statusChange.error && describeError(statusChange.error)} />
        <Button
          isBusy={statusChange.isPending}
          label="Close incident"
          onPress={handleSubmit(({ note }) => statusChange.mutate({ note, status: 'closed' }))}
        />
      </Sheet>
      <UnsavedChangesPrompt hasChanges={formState.isDirty && !statusChange.isSuccess} />
    </>
  );
}
