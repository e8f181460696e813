import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';

import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import PrinterIcon from 'lucide-react-native/icons/printer';

import { Button } from '@/components/atoms/Button';
import { SharePdfButton } from '@/components/organisms/SharePdfButton';
import { defineLabelSheetPdf } from '@/data/documents';
import { useCheckpointsQuery } from '@/hooks/checkpoints';

interface Props {
  site: Site;
}

/** Printing is the main action once there is a label to print. */
export function SiteCheckpointsFooter({ site }: Props): ReactElement {
  const navigation = useNavigation();
  const hasLabels = useCheckpointsQuery(site.id).data?.some(({ active }) => active);
  return (
    <>
      <Button
        icon={PlusIcon}
        label="Add checkpoint"
        onPress={() => navigation.navigate('CheckpointForm', { siteId: site.id })}
        variant={hasLabels ? 'secondary' : 'primary'}
      />
      {hasLabels && (
        <SharePdfButton
          icon={PrinterIcon}
          label="Print all QR labels"
          source={defineLabelSheetPdf(site)}
          variant="primary"
        />
      )}
    </>
  );
}
