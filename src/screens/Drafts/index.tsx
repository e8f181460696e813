import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import PlusIcon from 'lucide-react-native/icons/plus';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { DraftRow } from '@/components/molecules/DraftRow';
import { StateMessage } from '@/components/molecules/StateMessage';
import { RowList } from '@/components/organisms/RowList';
import { StackScreen } from '@/components/templates/StackScreen';
import { useDrafts } from '@/hooks/drafts';

export function DraftsScreen(): ReactElement {
  const navigation = useNavigation();
  const drafts = useDrafts();
  return (
    <StackScreen
      footer={
        <Button
          icon={PlusIcon}
          label="New report"
          onPress={() => navigation.navigate('IncidentForm', {})}
        />
      }
      title="Drafts"
    >
      <RowList
        emptyState={
          <StateMessage
            icon={FilePenLineIcon}
            message="A report that you start is kept here until you submit it."
            title="No drafts"
          />
        }
        getKey={({ id }) => id}
        header={
          drafts.length > 0 && (
            <AppText color="textSecondary" variant="caption">
              Drafts stay on this phone. Nobody else sees them until you submit.
            </AppText>
          )
        }
        items={drafts}
        renderRow={(draft) => <DraftRow draft={draft} />}
      />
    </StackScreen>
  );
}
