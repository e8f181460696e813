import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormField } from '@/components/molecules/FormField';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { fieldRules } from '@/data/generated/fieldRules';
import { useRejectDeletion } from '@/hooks/deletionRequests';
import { defineTextField } from '@/utils/formFields';

const reasonRule = fieldRules.DeletionRejection.reason;
const schema = z.object({ reason: defineTextField(reasonRule, 'Say why, so that they know') });

interface Props {
  isVisible: boolean;
  onClose: () => void;
  onRejected: () => void;
  requestId: string;
}

export function RejectionSheet({ isVisible, onClose, onRejected, requestId }: Props): ReactElement {
  const rejection = useRejectDeletion(requestId);
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(schema),
  });
  return (
    <ConfirmSheet
      confirmLabel="Reject request"
      isVisible={isVisible}
      message="They will see your reason, and can ask again."
      mutation={rejection}
      onCancel={onClose}
      onConfirm={handleSubmit(({ reason }) => rejection.mutate(reason, { onSuccess: onRejected }))}
      title="Keep their data?"
    >
      <FormField
        characterLimit={reasonRule.maxLength}
        control={control}
        label="Reason"
        multiline
        name="reason"
      />
    </ConfirmSheet>
  );
}
