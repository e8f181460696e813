import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';

import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useDrafts } from '@/hooks/drafts';
import { formatCount } from '@/utils/textFormats';

export function RefusedReportsBanner(): null | ReactElement {
  const navigation = useNavigation();
  const refusedCount = useDrafts().filter(({ refusalCode }) => refusalCode).length;
  if (refusedCount === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={CircleAlertIcon}
      message={`${formatCount(refusedCount, 'report')} not accepted`}
      onPress={() => navigation.navigate('Drafts')}
      tone="dangerText"
    />
  );
}
