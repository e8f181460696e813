import type { ReactElement } from 'react';
import type { UserDetail } from '@/data/users';

import Building2Icon from 'lucide-react-native/icons/building-2';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { SiteChips } from '@/components/molecules/SiteChips';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useSitesQuery } from '@/hooks/sites';
import { useUpdateUser } from '@/hooks/users';

interface Props {
  user: UserDetail;
}

export function UserSitesRow({ user }: Props): ReactElement {
  const sites = useSitesQuery().data ?? [];
  const update = useUpdateUser();
  const [editedSiteIds, setEditedSiteIds] = useState<null | string[]>(null);
  const siteNames = sites.filter(({ id }) => user.siteIds.includes(id)).map(({ name }) => name);

  function closeSheet(): void {
    setEditedSiteIds(null);
    update.reset();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Building2Icon} />}
        onPress={() => setEditedSiteIds(user.siteIds)}
        subtitle={siteNames.join(', ') || 'None'}
        title="Sites"
      />
      {editedSiteIds && (
        <ConfirmSheet
          confirmLabel="Save sites"
          isVisible
          message={
            user.invitationPending
              ? 'After a change, resend the invitation.'
              : 'Removing a site ends their shift there.'
          }
          mutation={update}
          onCancel={closeSheet}
          onConfirm={() =>
            update.mutate({ siteIds: editedSiteIds, userId: user.id }, { onSuccess: closeSheet })
          }
          title="Sites"
        >
          <SiteChips onChange={setEditedSiteIds} siteIds={editedSiteIds} />
        </ConfirmSheet>
      )}
    </>
  );
}
