import type { AccountCore } from '@/services/account/AccountCore';
import type { QueueBodies, QueueWriter } from '@/services/sync/types';

import { ApiError } from '@/data/ApiError';
import { defineIncidentQuery, uploadAttachment } from '@/data/incidents';
import { setUploadProgress } from '@/store/drafts';
import { ATTACHMENT_LABELS } from '@/utils/incidentLabels';

/** Also covers the server's check of the file after the last byte. */
const STALL_TIMEOUT_MS = 45_000;

export type QueuedUpload = QueueBodies['attachment'];

/** Sends the files of accepted reports, one at a time, and deletes each once the server has it. */
export class AttachmentUploader {
  private currentRequest?: AbortController;
  private readonly uploads: QueueWriter<QueuedUpload>;

  constructor(private readonly core: AccountCore) {
    const { crashReports, mediaCapture } = core.adapters;
    this.uploads = core.queues.uploads.register('attachment', {
      onDiscarded: ({ body }) =>
        void mediaCapture.files.deletePath(body.path).catch(crashReports.reportError),
      send: ([{ body }]) => this.sendUpload(body),
    });
  }

  getQueuedPaths(): string[] {
    return this.uploads.getItems().map(({ body }) => body.path);
  }

  async enqueueUpload(upload: QueuedUpload, reportTitle: string): Promise<void> {
    if (!this.core.queues.uploads.getItem(upload.id)) {
      const label = `${ATTACHMENT_LABELS[upload.kind]}: ${reportTitle}`;
      await this.uploads.enqueue({ body: upload, id: upload.id, label });
    }
  }

  abortUpload(): void {
    this.currentRequest?.abort();
  }

  private async sendUpload(upload: QueuedUpload): Promise<void> {
    const { adapters, queryClient } = this.core;
    const { files } = adapters.mediaCapture;
    if (await files.hasFile(upload.path)) {
      await this.sendFile(upload);
      await files.deletePath(upload.path).catch(adapters.crashReports.reportError);
    } else {
      await this.verifyUploaded(upload);
    }
    void queryClient.invalidateQueries({ queryKey: ['incident'] });
  }

  /** The file is absent when the app was killed between deleting it and leaving the queue. */
  private async verifyUploaded({ id, incidentId }: QueuedUpload): Promise<void> {
    const { apiClient, queryClient } = this.core;
    const query = { ...defineIncidentQuery(apiClient, incidentId), retry: false, staleTime: 0 };
    const { attachments } = await queryClient.fetchQuery(query);
    if (attachments.find((attachment) => attachment.id === id)?.uploadState !== 'done') {
      throw new ApiError('file_missing', `The file of attachment ${id} is not on the phone`, 410);
    }
  }

  private async sendFile({ id, incidentId, mime, path }: QueuedUpload): Promise<void> {
    const { adapters, apiClient, store } = this.core;
    const form = new FormData();
    form.append('id', id);
    await adapters.mediaCapture.files.appendToForm(form, 'file', path, mime);

    const request = new AbortController();
    this.currentRequest = request;
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;
    function recordProgress(fraction = 0): void {
      // axios throttles progress, so an event can arrive after the reply.
      if (!isSettled) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(() => request.abort(), STALL_TIMEOUT_MS);
        store.dispatch(setUploadProgress({ attachmentId: id, fraction }));
      }
    }

    recordProgress();
    try {
      await uploadAttachment(apiClient, incidentId, form, {
        onUploadProgress: ({ progress }) => recordProgress(progress),
        signal: request.signal,
      });
    } finally {
      isSettled = true;
      clearTimeout(stallTimer);
      store.dispatch(setUploadProgress(null));
    }
  }
}
