import type { ReactElement } from 'react';

import ArchiveIcon from 'lucide-react-native/icons/archive';
import EraserIcon from 'lucide-react-native/icons/eraser';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';

export function DeletionEffects(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={EraserIcon} tone="warning" />}
        subtitle="Name, e-mail, phone, password and location trail. This cannot be undone."
        title="Erased"
      />
      <ListRow
        leading={<IconTile icon={ArchiveIcon} />}
        subtitle="Reports with their media and signatures, scans and alerts. The name on them becomes “Former user”."
        title="Kept"
      />
    </RowGroup>
  );
}
