import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PermissionName } from '@/adapters/permissions';

import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';

interface Props {
  icon: LucideIcon;
  /** Shown while the permission is missing. */
  missingText: string;
  permissionName: PermissionName;
  readyText: string;
  title: string;
}

export function ReadinessRow({
  icon,
  missingText,
  permissionName,
  readyText,
  title,
}: Props): ReactElement {
  const { isGranted, openSettings } = useGrantedPermission(permissionName);
  if (isGranted === undefined) {
    return <ListRow leading={<IconTile icon={icon} />} subtitle="Checking" title={title} />;
  }
  const tone = isGranted ? 'success' : 'warning';
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={isGranted ? undefined : openSettings}
      subtitle={isGranted ? readyText : missingText}
      title={title}
      trailing={<Pill label={isGranted ? 'On' : 'Fix'} tone={tone} />}
    />
  );
}
