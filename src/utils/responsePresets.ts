import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { Schemas } from '@/data/types';

import EyeIcon from 'lucide-react-native/icons/eye';
import FlameIcon from 'lucide-react-native/icons/flame';
import HeartPulseIcon from 'lucide-react-native/icons/heart-pulse';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';

export const RESPONSE_PRESETS: Record<
  Schemas['ResponsePreset'],
  { icon: LucideIcon; label: string; tone: Tone }
> = {
  all_clear: { icon: ShieldCheckIcon, label: 'All clear', tone: 'success' },
  fire: { icon: FlameIcon, label: 'Fire/smoke', tone: 'dangerText' },
  intruder: { icon: EyeIcon, label: 'Intruder seen', tone: 'warning' },
  medical: { icon: HeartPulseIcon, label: 'Medical help needed', tone: 'accentText' },
};
