import type { ReactElement } from 'react';
import type { ReportDraft } from '@/utils/reportRules';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { InlineError } from '@/components/atoms/InlineError';
import { FormField } from '@/components/molecules/FormField';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { announceSuccess } from '@/components/molecules/toast';
import { DeleteDraftSheet } from '@/components/organisms/DeleteDraftSheet';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { fieldRules } from '@/data/generated/fieldRules';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { describeErrorCode } from '@/utils/errorMessages';
import { defineTextField } from '@/utils/formFields';

import { CATEGORIES, CategoryField, SEVERITIES, SeverityField } from './ClassificationFields';
import { ContextFields } from './ContextFields';
import { EvidenceField } from './EvidenceField';
import { SaveStatusPill } from './SaveStatusPill';
import { SignatureField } from './SignatureField';
import { useDraftEditor } from './useDraftEditor';

export const FORM_TITLE = 'Report incident';

const rules = fieldRules.IncidentCreate;

const schema = z.object({
  category: z.enum(CATEGORIES, 'Choose a category'),
  description: defineTextField(rules.description),
  severity: z.enum(SEVERITIES),
  title: defineTextField(rules.title, 'Enter a title'),
});

function describeRefusal(errorCode: string): string {
  return errorCode === 'not_found'
    ? 'You were not assigned to this site at that time. Check the time and the site.'
    : describeErrorCode(errorCode);
}

interface Props {
  initialDraft: ReportDraft;
}

export function ReportForm({ initialDraft }: Props): ReactElement {
  const navigation = useNavigation();
  const { reports } = useAccount();
  const isOnline = useAccountState((state) => state.sync.isOnline);
  const editor = useDraftEditor(initialDraft);
  const { draft } = editor;
  const saveStatus = useAccountState((state) => state.drafts.saveStatusById[draft.id]);
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, formState, handleSubmit, watch } = useForm<z.infer<typeof schema>>({
    defaultValues: {
      category: initialDraft.category ?? undefined,
      description: initialDraft.description,
      severity: initialDraft.severity,
      title: initialDraft.title,
    },
    resolver: zodResolver(schema),
  });

  const saveChanges = useEffectEvent(editor.saveChanges);
  useEffect(() => {
    const subscription = watch((values, { name }) => name && saveChanges({ [name]: values[name] }));
    return () => subscription.unsubscribe();
  }, [watch]);

  const submitForm = handleSubmit(async (fields) => {
    await reports.submitReport(draft, fields);
    announceSuccess(
      isOnline ? 'Sending your report' : 'Report saved. It is sent once you are online.',
    );
    navigation.goBack();
  });

  return (
    <StackScreen
      accessory={saveStatus && <SaveStatusPill status={saveStatus} />}
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <InlineError message="Check the marked fields at the top of the form." />
          )}
          <Button
            isBusy={formState.isSubmitting || formState.isSubmitSuccessful}
            label="Submit report"
            onPress={submitForm}
          />
        </>
      }
      title={FORM_TITLE}
    >
      <ScrollBody gap={spacing.large}>
        {draft.refusalCode !== undefined && (
          <NoticeBanner
            icon={CircleAlertIcon}
            message={`This report was not accepted. ${describeRefusal(draft.refusalCode)}`}
            tone="dangerText"
          />
        )}
        {saveStatus === 'failed' && (
          <NoticeBanner
            icon={CircleAlertIcon}
            message="This phone could not save the draft. Free some space, or submit it before you close the app."
            tone="dangerText"
          />
        )}
        <Controller
          control={control}
          name="category"
          render={({ field, fieldState }) => (
            <CategoryField
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
              value={field.value}
            />
          )}
        />
        <Controller
          control={control}
          name="severity"
          render={({ field }) => <SeverityField onChange={field.onChange} value={field.value} />}
        />
        <FormField
          characterLimit={rules.title.maxLength}
          control={control}
          label="Title"
          name="title"
          placeholder="In a few words"
        />
        <FormField
          characterLimit={rules.description.maxLength}
          control={control}
          label="What happened"
          multiline
          name="description"
          placeholder="What you saw, who was there and what you did"
        />
        <EvidenceField draft={draft} />
        <ContextFields editor={editor} />
        <SignatureField draft={draft} />
        {editor.isStored && (
          <Button
            icon={Trash2Icon}
            label="Delete this draft"
            onPress={() => setIsDeleting(true)}
            variant="link"
          />
        )}
      </ScrollBody>
      <DeleteDraftSheet
        draft={draft}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
        onDeleted={navigation.goBack}
      />
    </StackScreen>
  );
}
