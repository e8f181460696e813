import type { ReactElement } from 'react';
import type { ReportDraft } from '@/utils/reportRules';

import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useAccount } from '@/hooks/account/contexts';
import { formatDraftTitle } from '@/utils/reportRules';

interface Props {
  draft: ReportDraft;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteDraftSheet({ draft, isVisible, onClose, onDeleted }: Props): ReactElement {
  const { reports } = useAccount();
  const files = draft.attachments.length > 0 ? ' and its files' : '';
  return (
    <ConfirmSheet
      cancelLabel="Keep draft"
      confirmLabel="Delete draft"
      isDestructive
      isVisible={isVisible}
      message={`“${formatDraftTitle(draft)}”${files} will be deleted for good.`}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void reports.deleteDraft(draft.id);
        onDeleted?.();
      }}
      title="Delete this draft?"
    />
  );
}
