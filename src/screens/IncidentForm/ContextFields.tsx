import type { ReactElement } from 'react';
import type { PositionFix } from '@/adapters/location';
import type { DraftEditor } from './useDraftEditor';

import Building2Icon from 'lucide-react-native/icons/building-2';
import ClockIcon from 'lucide-react-native/icons/clock';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { PositionRequestNotice } from '@/components/molecules/PositionRequestNotice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { OptionSheet } from '@/components/organisms/OptionSheet';
import { usePositionRequest } from '@/hooks/location/usePositionRequest';
import { useSite, useSitesQuery } from '@/hooks/sites';
import { preventLineBreaks } from '@/utils/textFormats';
import { formatDateTime } from '@/utils/timeFormats';

import { LabeledField } from './LabeledField';
import { OccurredAtSheet } from './OccurredAtSheet';

function describePosition(position: null | PositionFix, timezone?: string): string {
  return position
    ? `Within ${Math.ceil(position.accuracyM)} m · ${preventLineBreaks(formatDateTime(position.timestamp, timezone))}`
    : 'Unknown. You can submit without it.';
}

interface Props {
  editor: DraftEditor;
}

/** The time, the position and, for a guard who has another, the site. */
export function ContextFields({ editor: { draft, saveChanges } }: Props): ReactElement {
  const sites = useSitesQuery().data ?? [];
  const site = useSite(draft.siteId);
  const [openSheet, setOpenSheet] = useState<'site' | 'time' | null>(null);
  const { requestPosition, status } = usePositionRequest((position) => saveChanges({ position }));

  return (
    <LabeledField label="When and where">
      <RowGroup>
        <ListRow
          leading={<IconTile icon={ClockIcon} />}
          onPress={() => setOpenSheet('time')}
          subtitle={formatDateTime(draft.occurredAt, site?.timezone)}
          title="When it happened"
        />
        {sites.some(({ id }) => id !== draft.siteId) && (
          <ListRow
            leading={<IconTile icon={Building2Icon} />}
            onPress={() => setOpenSheet('site')}
            subtitle={site?.name ?? 'You no longer work there. Choose another.'}
            title="Site"
          />
        )}
        <ListRow
          leading={<IconTile icon={MapPinIcon} tone={draft.position ? 'success' : 'warning'} />}
          subtitle={
            status === 'locating'
              ? 'Finding you…'
              : describePosition(draft.position, site?.timezone)
          }
          title="Position"
          trailing={
            <IconButton
              color="accentText"
              icon={LocateFixedIcon}
              isDisabled={status === 'locating'}
              label="Use my position"
              onPress={requestPosition}
            />
          }
        />
      </RowGroup>
      <PositionRequestNotice status={status} />
      {openSheet === 'time' && (
        <OccurredAtSheet
          occurredAt={draft.occurredAt}
          onChange={(occurredAt) => saveChanges({ occurredAt })}
          onClose={() => setOpenSheet(null)}
          timezone={site?.timezone}
        />
      )}
      <OptionSheet
        isVisible={openSheet === 'site'}
        onChange={(siteId) => saveChanges({ siteId })}
        onClose={() => setOpenSheet(null)}
        options={sites.map(({ id, name }) => ({ label: name, value: id }))}
        title="Site"
        value={draft.siteId}
      />
    </LabeledField>
  );
}
