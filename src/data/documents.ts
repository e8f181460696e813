import type { AxiosInstance, AxiosResponseHeaders } from 'axios';

/** A PDF that the server renders on request. */
export interface PdfSource {
  fileName: string;
  params?: Record<string, string>;
  path: string;
}

/** A large document takes seconds to render, and may wait behind others. */
const PDF_TIMEOUT_MS = 90_000;

/** ASCII only, so that the name is also valid in a file URL. */
function buildFileName(title: string): string {
  const unaccentedTitle = title.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  return `${unaccentedTitle
    .toLowerCase()
    .match(/[\da-z]+/g)
    ?.join('-')}.pdf`;
}

export function defineLabelSheetPdf(site: { id: string; name: string }): PdfSource {
  return {
    fileName: buildFileName(`QR labels ${site.name}`),
    path: `/sites/${site.id}/labels/pdf`,
  };
}

export function defineNightReportPdf(summary: {
  night: string;
  siteId: string;
  siteName: string;
}): PdfSource {
  const { night, siteId, siteName } = summary;
  return {
    fileName: buildFileName(`Night report ${siteName} ${night}`),
    params: { night, siteId },
    path: '/summary/pdf',
  };
}

export function defineIncidentPdf(incident: { id: string; number: number }): PdfSource {
  return {
    fileName: buildFileName(`Incident ${incident.number}`),
    path: `/incidents/${incident.id}/pdf`,
  };
}

/** An error's JSON body arrives as bytes too, and the API client needs its `errorCode`. */
function decodeErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers['content-type'] === 'application/json'
    ? JSON.parse(String.fromCodePoint(...new Uint8Array(body)))
    : body;
}

export async function downloadPdf(
  client: AxiosInstance,
  { params, path }: PdfSource,
): Promise<Uint8Array> {
  const response = await client.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: PDF_TIMEOUT_MS,
    transformResponse: decodeErrorBody,
  });
  return new Uint8Array(response.data);
}
