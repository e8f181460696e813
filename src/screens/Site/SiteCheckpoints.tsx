import type { ReactElement, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';

import { CheckpointQrCode } from '@/components/atoms/CheckpointQrCode';
import { ListRow } from '@/components/molecules/ListRow';
import { StateMessage } from '@/components/molecules/StateMessage';
import { RowList } from '@/components/organisms/RowList';
import { useCheckpointsQuery } from '@/hooks/checkpoints';

interface Props {
  header: ReactNode;
  siteId: string;
}

export function SiteCheckpoints({ header, siteId }: Props): ReactElement {
  const navigation = useNavigation();
  const checkpointsQuery = useCheckpointsQuery(siteId);
  return (
    <RowList
      emptyState={
        <StateMessage
          icon={QrCodeIcon}
          message="Add each spot that a guard must visit. Each gets its own QR code."
          title="No checkpoints yet"
        />
      }
      getKey={(checkpoint) => checkpoint.id}
      header={header}
      isErrorCompact
      items={checkpointsQuery.data}
      query={checkpointsQuery}
      renderRow={({ active, id, instructions, name, order, qrPayload }) => (
        <ListRow
          leading={
            qrPayload && <CheckpointQrCode checkpointName={name} qrPayload={qrPayload} size={68} />
          }
          onPress={() => navigation.navigate('CheckpointCode', { checkpointId: id, siteId })}
          subtitle={active ? instructions : 'Inactive'}
          subtitleLineLimit={2}
          title={`${order}. ${name}`}
          titleColor={active ? 'text' : 'textSecondary'}
        />
      )}
    />
  );
}
