import type { ColorName } from '@/assets/theme';

import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { colors } from '@/assets/theme';
import { describeError } from '@/utils/errorMessages';

function showToastMessage(message: string, color: ColorName): void {
  showMessage({ backgroundColor: colors.surfaceRaised, color: colors[color], message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function announceSuccess(message: string): void {
  showToastMessage(message, 'success');
}

export function announceError(error: unknown): void {
  showToastMessage(describeError(error), 'dangerText');
}
