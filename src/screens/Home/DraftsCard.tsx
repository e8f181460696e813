import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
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
  if (!drafts[0]) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={FilePenLineIcon} tone="warning" />}
        onPress={() => navigation.navigate('Drafts')}
        subtitle={formatDraftTitle(drafts[0])}
        title={formatCount(drafts.length, 'draft report')}
      />
    </RowGroup>
  );
}
