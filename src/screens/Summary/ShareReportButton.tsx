import type { ReactElement } from 'react';

import { SharePdfButton } from '@/components/organisms/SharePdfButton';
import { defineNightReportPdf } from '@/data/documents';
import { useSummaryQuery } from '@/hooks/summary';

interface Props {
  pickedNight: string | undefined;
  siteId: string;
}

/** Shares the night that is on screen, which the server chooses until the user picks one. */
export function ShareReportButton({ pickedNight, siteId }: Props): null | ReactElement {
  const summary = useSummaryQuery(siteId, pickedNight).data;
  return summary ? (
    <SharePdfButton
      label="Share the night report"
      source={defineNightReportPdf(summary)}
      variant="filledIcon"
    />
  ) : null;
}
