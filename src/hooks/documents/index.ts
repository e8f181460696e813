import type { UseMutationResult } from '@tanstack/react-query';
import type { PdfSource } from '@/data/documents';

import { useMutation } from '@tanstack/react-query';

import { downloadPdf } from '@/data/documents';
import { useAccount } from '@/hooks/account/contexts';

/** A mutation, so that no PDF is cached: a label sheet holds the site's QR secrets. */
export function useDownloadPdf(): UseMutationResult<Uint8Array, Error, PdfSource> {
  const { apiClient } = useAccount();
  return useMutation({ mutationFn: (source) => downloadPdf(apiClient, source) });
}
