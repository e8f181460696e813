import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { Role } from '@/data/types';

import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import HardDriveIcon from 'lucide-react-native/icons/hard-drive';

import { formatCount } from '@/utils/textFormats';

const OFFLINE_MESSAGES: Record<Role, string> = {
  admin: 'No network. Alerts cannot arrive.',
  guard: 'No network. Your patrol is saved on this phone.',
  secretary: 'No network.',
};

interface SyncState {
  failedCount: number;
  hasStorageError: boolean;
  isOnline: boolean;
  isSlow: boolean;
  isStalled: boolean;
  itemCount: number;
  role: Role;
}

/** The most important thing to say, or null when all is well. */
export function describeSync(
  state: SyncState,
): null | { icon: LucideIcon; message: string; tone: Tone } {
  const { failedCount, hasStorageError, isOnline, isSlow, isStalled, itemCount, role } = state;
  const items = formatCount(itemCount, 'item');
  if (hasStorageError) {
    const message = 'This phone cannot save. Free some space and keep the app open.';
    return { icon: HardDriveIcon, message, tone: 'dangerText' };
  }
  if (!isOnline) {
    const message = itemCount > 0 ? `No network. ${items} saved to send.` : OFFLINE_MESSAGES[role];
    return { icon: CloudOffIcon, message, tone: 'warning' };
  }
  if (isStalled && isSlow) {
    return {
      icon: CloudOffIcon,
      message: `No connection. ${items} saved to send.`,
      tone: 'warning',
    };
  }
  if (failedCount > 0) {
    const message = `${formatCount(failedCount, 'item')} could not be sent.`;
    return { icon: CircleAlertIcon, message, tone: 'dangerText' };
  }
  return isSlow
    ? { icon: CloudUploadIcon, message: `Sending ${items}…`, tone: 'accentText' }
    : null;
}
