import type { ReactElement } from 'react';
import type { ReportDraft } from '@/utils/reportRules';

import { useNavigation } from '@react-navigation/native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { DeleteDraftSheet } from '@/components/organisms/DeleteDraftSheet';
import { useSite } from '@/hooks/sites';
import { formatDraftTitle, getEvidence } from '@/utils/reportRules';
import { formatCount, preventLineBreaks } from '@/utils/textFormats';
import { formatDateTime } from '@/utils/timeFormats';

interface Props {
  draft: ReportDraft;
}

/** Opens the draft in the form, or deletes it after a confirmation. */
export function DraftRow({ draft }: Props): ReactElement {
  const navigation = useNavigation();
  const timezone = useSite(draft.siteId)?.timezone;
  const [isConfirming, setIsConfirming] = useState(false);
  const title = formatDraftTitle(draft);
  const evidenceCount = getEvidence(draft).length;
  const details = [
    draft.refusalCode ? 'Not accepted' : 'Draft',
    formatDateTime(draft.occurredAt, timezone),
    ...(evidenceCount > 0 ? [formatCount(evidenceCount, 'file')] : []),
  ];

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={
            draft.refusalCode ? (
              <IconTile icon={CircleAlertIcon} tone="dangerText" />
            ) : (
              <IconTile icon={FilePenLineIcon} tone="textSecondary" />
            )
          }
          onPress={() => navigation.navigate('IncidentForm', { draftId: draft.id })}
          subtitle={details.map((detail) => preventLineBreaks(detail)).join(' · ')}
          title={title}
          trailing={false}
        />
      </View>
      <IconButton
        color="textSecondary"
        icon={Trash2Icon}
        label={`Delete ${title}`}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteDraftSheet
        draft={draft}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.small },
  summary: { flex: 1 },
});
