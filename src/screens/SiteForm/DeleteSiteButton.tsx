import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';

import { StackActions, useNavigation } from '@react-navigation/native';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { announceSuccess } from '@/components/molecules/toast';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useDeleteSite } from '@/hooks/sites';

interface Props {
  site: Site;
}

export function DeleteSiteButton({ site }: Props): ReactElement {
  const navigation = useNavigation();
  const deletion = useDeleteSite();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted(): void {
    setIsConfirming(false);
    announceSuccess('Site deleted');
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <>
      <Button
        icon={Trash2Icon}
        label="Delete site"
        onPress={() => setIsConfirming(true)}
        variant="danger"
      />
      <ConfirmSheet
        confirmLabel="Delete"
        isDestructive
        isVisible={isConfirming}
        message="Its QR codes stop working, shifts there end, and nobody can open its records in the app."
        mutation={deletion}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate(site.id, { onSuccess: handleDeleted })}
        title={`Delete ${site.name}?`}
      />
    </>
  );
}
