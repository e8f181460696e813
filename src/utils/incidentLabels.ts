import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { Schemas } from '@/data/types';

import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import FlameIcon from 'lucide-react-native/icons/flame';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import HammerIcon from 'lucide-react-native/icons/hammer';
import HeartPulseIcon from 'lucide-react-native/icons/heart-pulse';
import PackageIcon from 'lucide-react-native/icons/package';

interface TonedLabel {
  label: string;
  tone: Tone;
}

export const CATEGORY_APPEARANCE: Record<
  Schemas['IncidentCategory'],
  { icon: LucideIcon; label: string }
> = {
  damage: { icon: HammerIcon, label: 'Damage' },
  fire: { icon: FlameIcon, label: 'Fire' },
  medical: { icon: HeartPulseIcon, label: 'Medical' },
  other: { icon: CircleQuestionMarkIcon, label: 'Other' },
  theft: { icon: PackageIcon, label: 'Theft' },
  trespass: { icon: FootprintsIcon, label: 'Trespass' },
};

export const SEVERITY_APPEARANCE: Record<Schemas['IncidentSeverity'], TonedLabel> = {
  high: { label: 'High', tone: 'dangerText' },
  low: { label: 'Low', tone: 'textSecondary' },
  medium: { label: 'Medium', tone: 'warning' },
};

export const STATUS_APPEARANCE: Record<Schemas['IncidentStatus'], TonedLabel> = {
  closed: { label: 'Closed', tone: 'success' },
  submitted: { label: 'Submitted', tone: 'accentText' },
  under_review: { label: 'Under review', tone: 'warning' },
};

export const ATTACHMENT_LABELS: Record<Schemas['AttachmentKind'], string> = {
  audio: 'Audio',
  image_signature: 'Signature',
  photo: 'Photo',
  video: 'Video',
};
