import type { ReactElement } from 'react';
import type { Site } from '@/data/sites';

import RouteIcon from 'lucide-react-native/icons/route';

import { CompletionBar } from '@/components/atoms/CompletionBar';
import { Pill } from '@/components/atoms/Pill';
import { RoundDuePill } from '@/components/molecules/RoundDuePill';
import { ScanButton } from '@/components/molecules/ScanButton';
import { StartShiftButton } from '@/components/molecules/StartShiftButton';
import { StateMessage } from '@/components/molecules/StateMessage';
import { RowList } from '@/components/organisms/RowList';
import { TabScreen } from '@/components/templates/TabScreen';
import { useCheckpointsQuery } from '@/hooks/checkpoints';
import { useActiveShift, useRoundProgress } from '@/hooks/shift';

import { PatrolStopRow } from './PatrolStopRow';

interface Props {
  site: Site;
}

export function SitePatrol({ site }: Props): ReactElement {
  const shift = useActiveShift();
  const checkpointsQuery = useCheckpointsQuery(site.id);
  const { nextStop, round, scannedCount, stops } = useRoundProgress(site.id, shift);

  function renderStatus(): null | ReactElement {
    if (!shift) {
      return <Pill label="Off shift" />;
    }
    if (stops.length === 0) {
      return null;
    }
    return round ? (
      <RoundDuePill isComplete={!nextStop} round={round} timezone={site.timezone} />
    ) : (
      <Pill
        label={`${scannedCount}/${stops.length} checked`}
        tone={nextStop ? 'accentText' : 'success'}
      />
    );
  }

  return (
    <TabScreen
      accessory={renderStatus()}
      footer={shift ? <ScanButton /> : <StartShiftButton siteId={site.id} />}
      overline={site.name}
      title={round ? `Round ${round.number}` : 'Patrol'}
    >
      <RowList
        emptyState={
          <StateMessage
            icon={RouteIcon}
            message="Your admin has not added any to this site. They will appear here."
            title="No checkpoints yet"
          />
        }
        getKey={(stop) => stop.checkpoint.id}
        header={
          shift &&
          stops.length > 0 && (
            <CompletionBar count={scannedCount} label="Checkpoints checked" total={stops.length} />
          )
        }
        items={checkpointsQuery.data && stops}
        query={checkpointsQuery}
        renderRow={(stop, index) => (
          <PatrolStopRow
            isInRound={Boolean(round)}
            isNext={Boolean(shift) && stop === nextStop}
            stop={stop}
            stopNumber={index + 1}
            timezone={site.timezone}
          />
        )}
      />
    </TabScreen>
  );
}
