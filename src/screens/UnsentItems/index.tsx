import type { ReactElement } from 'react';
import type { SyncQueue } from '@/services/sync/SyncQueue';
import type { UnsentEntry } from './unsentEntries';

import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useMemo, useState } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { StateMessage } from '@/components/molecules/StateMessage';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { RowList } from '@/components/organisms/RowList';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useGuardSite } from '@/hooks/shift';
import { useQueueValue } from '@/hooks/sync';
import { formatCount } from '@/utils/textFormats';

import { buildEntries } from './unsentEntries';
import { UnsentRow } from './UnsentRow';

function useEntries(queue: SyncQueue): UnsentEntry[] {
  const items = useQueueValue(queue, () => queue.getItems());
  return useMemo(() => buildEntries(queue, items), [items, queue]);
}

function describeDiscard({ dependentCount, label }: UnsentEntry): string {
  const dependents =
    dependentCount > 0 ? `, with the ${formatCount(dependentCount, 'item')} waiting for it,` : '';
  return `“${label}”${dependents} will be deleted from this phone and never sent.`;
}

export function UnsentItemsScreen(): ReactElement {
  const { queues } = useAccount();
  const isOnline = useAccountState((state) => state.sync.isOnline);
  const timezone = useGuardSite()?.timezone;
  const sosEntries = useEntries(queues.sos);
  const otherEntries = [...useEntries(queues.records), ...useEntries(queues.uploads)];
  const failedEntries = otherEntries.filter((entry) => entry.failureCode);
  const waitingEntries = otherEntries.filter((entry) => !entry.failureCode);
  const isSending =
    sosEntries.length > 0 || waitingEntries.some(({ blockerLabel }) => !blockerLabel);

  // The entry outlives the sheet's visibility, so that the text stays while the sheet fades.
  const [entryToDiscard, setEntryToDiscard] = useState<UnsentEntry>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): void {
    entryToDiscard?.ids.forEach((id) => void entryToDiscard.queue.discardItem(id));
    setIsConfirming(false);
  }

  return (
    <StackScreen
      footer={
        isSending && (
          <Button
            icon={RotateCwIcon}
            label="Send now"
            onPress={() => Object.values(queues).forEach((queue) => queue.flush())}
          />
        )
      }
      title="Unsent items"
    >
      <RowList
        emptyState={
          <StateMessage
            icon={CloudCheckIcon}
            message="Nothing is waiting on this phone."
            title="Everything is sent"
            tone="success"
          />
        }
        getKey={(entry) => entry.key}
        header={
          isSending && (
            <AppText color="textSecondary" variant="caption">
              {isOnline
                ? 'Waiting items are saved on this phone. The app keeps trying to send them.'
                : 'No network. Waiting items are saved on this phone and go by themselves when it returns.'}
            </AppText>
          )
        }
        items={[...sosEntries, ...failedEntries, ...waitingEntries]}
        renderRow={(entry) => (
          <UnsentRow
            entry={entry}
            onDiscard={() => {
              setEntryToDiscard(entry);
              setIsConfirming(true);
            }}
            timezone={timezone}
          />
        )}
      />
      <ConfirmSheet
        confirmLabel="Discard for good"
        isDestructive
        isVisible={isConfirming}
        message={entryToDiscard ? describeDiscard(entryToDiscard) : ''}
        onCancel={() => setIsConfirming(false)}
        onConfirm={confirmDiscard}
        title="Discard this?"
      />
    </StackScreen>
  );
}
