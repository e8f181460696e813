import type { ReactElement } from 'react';
import type { Checkpoint } from '@/data/checkpoints';

import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { announceSuccess } from '@/components/molecules/toast';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useDeleteCheckpoint, useReplaceCheckpointCode } from '@/hooks/checkpoints';

interface Props {
  checkpoint: Checkpoint;
}

export function CheckpointActions({ checkpoint }: Props): ReactElement {
  const navigation = useNavigation();
  const replacement = useReplaceCheckpointCode();
  const deletion = useDeleteCheckpoint(handleDeleted);
  const [openSheet, setOpenSheet] = useState<'delete' | 'replace' | null>(null);

  function handleReplaced(): void {
    setOpenSheet(null);
    announceSuccess('Code replaced. Print the new label.');
  }

  function handleDeleted(): void {
    setOpenSheet(null);
    announceSuccess('Checkpoint deleted');
    navigation.goBack();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={PencilIcon} />}
          onPress={() =>
            navigation.navigate('CheckpointForm', { checkpoint, siteId: checkpoint.siteId })
          }
          subtitle="Name, instructions, order and position"
          title="Edit checkpoint"
        />
        <ListRow
          leading={<IconTile icon={RefreshCwIcon} tone="warning" />}
          onPress={() => setOpenSheet('replace')}
          subtitle="If the label was copied or taken"
          title="Replace code"
        />
        <ListRow
          leading={<IconTile icon={Trash2Icon} tone="dangerText" />}
          onPress={() => setOpenSheet('delete')}
          title="Delete checkpoint"
          titleColor="dangerText"
        />
      </RowGroup>
      <ConfirmSheet
        confirmLabel="Replace"
        isVisible={openSheet === 'replace'}
        message="The label on site stops working at once. Print the new one and put it up."
        mutation={replacement}
        onCancel={() => setOpenSheet(null)}
        onConfirm={() => replacement.mutate(checkpoint.id, { onSuccess: handleReplaced })}
        title="Replace this code?"
      />
      <ConfirmSheet
        confirmLabel="Delete"
        isDestructive
        isVisible={openSheet === 'delete'}
        message="Its code stops working. Past nights keep their scans."
        mutation={deletion}
        onCancel={() => setOpenSheet(null)}
        onConfirm={() => deletion.mutate(checkpoint.id)}
        title={`Delete ${checkpoint.name}?`}
      />
    </>
  );
}
