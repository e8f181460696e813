import type { NightSummary, PeriodSummary } from '@/data/summary';
import type { Schemas } from '@/data/types';

type ItemContent =
  | { alert: Schemas['SummarySosAlert']; type: 'sos' }
  | {
      checkpoint: Schemas['SummaryCheckpoint'];
      rounds: Schemas['SummaryRound'][];
      type: 'checkpoint';
    }
  | { incident: Schemas['IncidentListItem']; type: 'incident' }
  | { period: PeriodSummary; type: 'map' }
  | { response: Schemas['SummaryQuickResponse']; type: 'quickResponse' }
  | { shift: Schemas['SummaryShift']; type: 'shift' }
  | { subtitle?: string; title: string; type: 'heading' }
  | { text: string; type: 'note' }
  | { type: 'spacer' }
  | { roundCount: number; type: 'tableHeader' };

/** One row of the virtualized list. Consecutive items with the same `cardKey` share a card. */
export type SummaryItem = ItemContent & { cardKey?: string; key: string };

function buildHeading(title: string, subtitle?: string): SummaryItem {
  return { key: `heading/${title}`, subtitle, title, type: 'heading' };
}

/** `emptyText` takes the place of the rows when there are none. */
function buildCard(cardKey: string, rows: ItemContent[], emptyText = ''): SummaryItem[] {
  const contents: ItemContent[] = rows.length > 0 ? rows : [{ text: emptyText, type: 'note' }];
  return contents.map((content, index) => ({
    ...content,
    cardKey,
    key: `${cardKey}/${content.type === 'checkpoint' ? content.checkpoint.id : index}`,
  }));
}

function buildTableRows({ checkpoints, rounds }: PeriodSummary): ItemContent[] {
  const rows = checkpoints.map((checkpoint): ItemContent => ({
    checkpoint,
    rounds,
    type: 'checkpoint',
  }));
  return rows.length > 0 ? [{ roundCount: rounds.length, type: 'tableHeader' }, ...rows] : [];
}

function buildIncidentRows({ incidents }: PeriodSummary): ItemContent[] {
  return incidents.map((incident) => ({ incident, type: 'incident' }));
}

function buildAlertRows({ quickResponses, sosAlerts }: PeriodSummary): ItemContent[] {
  return [
    ...sosAlerts.map((alert) => ({ alert, time: alert.startedAt, type: 'sos' as const })),
    ...quickResponses.map((response) => ({
      response,
      time: response.sentAt,
      type: 'quickResponse' as const,
    })),
  ].sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
}

function buildShiftRows({ shifts }: PeriodSummary): ItemContent[] {
  return shifts.map((shift) => ({ shift, type: 'shift' }));
}

function buildNightItems(summary: NightSummary): SummaryItem[] {
  const table = buildCard(
    'checkpoints',
    buildTableRows(summary),
    'The site has no active checkpoint on this night.',
  );
  if (summary.state === 'upcoming') {
    return [buildHeading('Tonight', 'Scans count from 18:00'), ...table];
  }
  return [
    { key: 'map', period: summary, type: 'map' },
    { key: 'spacer', type: 'spacer' },
    ...table,
    buildHeading('Incidents'),
    ...buildCard('incidents', buildIncidentRows(summary), 'No incident reported.'),
    buildHeading('SOS and quick responses'),
    ...buildCard('alerts', buildAlertRows(summary), 'No SOS or quick response sent.'),
    buildHeading('Shifts'),
    ...buildCard('shifts', buildShiftRows(summary), 'No shift recorded.'),
  ];
}

/** Only the parts that have something to show, and nothing when none has. */
function buildDaytimeItems(daytime: PeriodSummary): SummaryItem[] {
  const hasMap = daytime.scanPoints.length > 0 || daytime.trail.length > 0;
  const mapItems: SummaryItem[] = hasMap
    ? [{ key: 'daytime/map', period: daytime, type: 'map' }]
    : [];
  const cards = [buildTableRows, buildIncidentRows, buildAlertRows, buildShiftRows].map(
    (buildRows, index) => {
      const rows = buildRows(daytime);
      return rows.length > 0 ? buildCard(`daytime/${index}`, rows) : [];
    },
  );
  return [mapItems, ...cards]
    .filter((part) => part.length > 0)
    .flatMap((part, index): SummaryItem[] => [
      index === 0
        ? buildHeading('Daytime', '08:00 to 18:00, not counted in the night')
        : { key: `daytime/spacer/${index}`, type: 'spacer' },
      ...part,
    ]);
}

/** The night comes first, unless it has not started. */
export function buildSummaryItems(summary: NightSummary): SummaryItem[] {
  const nightItems = buildNightItems(summary);
  const daytimeItems = buildDaytimeItems(summary.daytime);
  return summary.state === 'upcoming'
    ? [...daytimeItems, ...nightItems]
    : [...nightItems, ...daytimeItems];
}
