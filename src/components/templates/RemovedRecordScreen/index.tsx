import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import SearchXIcon from 'lucide-react-native/icons/search-x';

import { StateMessage } from '@/components/molecules/StateMessage';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { describeErrorCode } from '@/utils/errorMessages';

interface Props {
  title: string;
}

/** Replaces a detail screen whose record was deleted while it was open. */
export function RemovedRecordScreen({ title }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <StackScreen title={title}>
      <ScrollBody>
        <StateMessage
          action={{ label: 'Go back', onPress: navigation.goBack }}
          icon={SearchXIcon}
          message={describeErrorCode('not_found')}
          title="Not available"
        />
      </ScrollBody>
    </StackScreen>
  );
}
