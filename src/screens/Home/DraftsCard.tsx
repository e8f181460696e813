import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useDrafts } from '@/hooks/drafts';
import { formatDraftTitle } from '@/utils/reportRules';
import { formatCount } from '@/utils/textFormats';

export function DraftsCard(): null | ReactElement {
  const navigation = useNavigation();
  const drafts = useDrafts();
  const refusedDrafts = drafts.filter(({ refusalCode }) => refusalCode);
  const shownDraft = refusedDrafts[0] ?? drafts[0];
  if (!shownDraft) {
    return null;
  }
  const isRefused = refusedDrafts.length > 0;
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconTile
            icon={isRefused ? CircleAlertIcon : FilePenLineIcon}
            tone={isRefused ? 'dangerText' : 'warning'}
          />
        }
        onPress={() => navigation.navigate('Drafts')}
        subtitle={formatDraftTitle(shownDraft)}
        title={
          isRefused
            ? `${formatCount(refusedDrafts.length, 'report')} not accepted`
            : formatCount(drafts.length, 'draft report')
        }
      />
    </RowGroup>
  );
}
