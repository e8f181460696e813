import type { CapturedFile } from '@/adapters/mediaCapture';
import type { Schemas } from '@/data/types';
import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { QueueItem, QueueWriter } from '@/services/sync/types';
import type {
  AttachmentKind,
  AttachmentProblem,
  LocalAttachment,
  ReportDraft,
  SubmittedReport,
} from '@/utils/reportRules';

import { v4 as generateUuid } from 'uuid';

import { isRefusal } from '@/data/ApiError';
import { createIncident } from '@/data/incidents';
import { selectActiveShift } from '@/store/shift';
import { findAttachmentProblem, getFileType, getSignature } from '@/utils/reportRules';

import { AttachmentUploader } from './AttachmentUploader';
import { DraftRepository } from './DraftRepository';

function buildRequest(report: SubmittedReport): Schemas['IncidentCreate'] {
  const { category, description, id, occurredAt, position, severity, siteId, title } = report;
  return {
    attachments: report.attachments.map(({ durationS, id, kind, mime, sizeBytes }) => ({
      durationS,
      id,
      kind,
      mime,
      sizeBytes,
    })),
    category,
    description,
    id,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    occurredAt,
    positionAt: position && new Date(position.timestamp).toISOString(),
    severity,
    shiftId: report.shiftId,
    siteId,
    title,
  };
}

/**
 * Takes a report from draft to uploaded. Each step stores its result before the previous one is
 * removed, and is safe to repeat, so the app can be killed between any two.
 *
 * The editing methods take a draft, not an id, because a draft is not stored until its first change.
 */
export class ReportService implements AccountService {
  private readonly drafts: DraftRepository;
  private readonly reports: QueueWriter<SubmittedReport>;
  private readonly uploader: AttachmentUploader;

  constructor(private readonly core: AccountCore) {
    this.drafts = new DraftRepository(core);
    this.uploader = new AttachmentUploader(core);
    this.reports = core.queues.records.register('report', {
      send: ([item]) => this.sendReport(item),
    });
  }

  async restore(): Promise<void> {
    if (this.core.role === 'guard') {
      await this.drafts.restore();
      await this.deleteUnusedFiles().catch(this.core.adapters.crashReports.reportError);
    }
  }

  start(): (() => void)[] {
    return [() => this.uploader.abortUpload()];
  }

  buildDraft(siteId: string, title: string): ReportDraft {
    const { clock, location, store } = this.core;
    const shift = selectActiveShift(store.getState());
    return {
      attachments: [],
      category: null,
      description: '',
      id: generateUuid(),
      occurredAt: clock.getIsoTime(),
      position: location.lastFix,
      severity: 'medium',
      shiftId: shift?.siteId === siteId ? shift.id : null,
      siteId,
      title,
      updatedAt: clock.getIsoTime(),
    };
  }

  /** Resolves to whether the change was stored. A submitted or deleted report does not change. */
  async updateDraft(draft: ReportDraft, changes: Partial<ReportDraft>): Promise<boolean> {
    return (
      this.isEditable(draft.id) &&
      this.drafts.saveDraft({ ...this.getLatestDraft(draft), ...changes })
    );
  }

  /** Resolves to the reason when the file is not attached. */
  attachEvidence(draft: ReportDraft, file: CapturedFile): Promise<AttachmentProblem | undefined> {
    return this.attachFile(draft, file);
  }

  /** Replaces any earlier signature. Resolves to the reason when the file is not attached. */
  attachSignature(draft: ReportDraft, file: CapturedFile): Promise<AttachmentProblem | undefined> {
    return this.attachFile(draft, file, 'image_signature');
  }

  async removeAttachment(draft: ReportDraft, { id, path }: LocalAttachment): Promise<void> {
    const attachments = this.getLatestDraft(draft).attachments.filter((item) => item.id !== id);
    if (await this.updateDraft(draft, { attachments })) {
      await this.deleteFile(path);
    }
  }

  async deleteDraft(id: string): Promise<void> {
    const attachments = this.drafts.getDraft(id)?.attachments ?? [];
    if (this.isEditable(id) && (await this.drafts.deleteDraft(id))) {
      await Promise.all(attachments.map(({ path }) => this.deleteFile(path)));
    }
  }

  async submitReport(
    draft: ReportDraft,
    fields: Pick<SubmittedReport, 'category' | 'description' | 'severity' | 'title'>,
  ): Promise<void> {
    if (this.isEditable(draft.id)) {
      const body = { ...this.getLatestDraft(draft), ...fields, refusalCode: undefined };
      await Promise.all([
        this.drafts.saveDraft(body),
        // No `dependsOn`: the server accepts a report whose shift it does not know.
        this.reports.enqueue({ body, id: body.id, label: `Report: ${body.title}` }),
      ]);
    }
  }

  private isEditable(id: string): boolean {
    return !this.drafts.isRemoved(id) && !this.core.queues.records.getItem(id);
  }

  private getLatestDraft(draft: ReportDraft): ReportDraft {
    return this.drafts.getDraft(draft.id) ?? draft;
  }

  private async attachFile(
    draft: ReportDraft,
    file: CapturedFile,
    kind?: AttachmentKind,
  ): Promise<AttachmentProblem | undefined> {
    const fileType = getFileType(file);
    if (!fileType) {
      return 'unsupportedType';
    }
    const id = generateUuid();
    const path = `${this.core.userId}/${id}.${fileType.extension}`;
    const { files } = this.core.adapters.mediaCapture;
    const sizeBytes = await files.importFile(file.uri, path).catch(() => undefined);
    if (sizeBytes === undefined) {
      return 'notSaved';
    }
    const { durationS, mime } = file;
    const attachment = { durationS, id, kind: kind ?? fileType.kind, mime, path, sizeBytes };
    const latestDraft = this.getLatestDraft(draft);
    const problem = findAttachmentProblem(latestDraft, attachment);
    if (problem) {
      await this.deleteFile(path);
      return problem;
    }
    const replaced = kind === 'image_signature' ? getSignature(latestDraft) : undefined;
    const keptAttachments = latestDraft.attachments.filter((item) => item !== replaced);
    const isSaved = await this.updateDraft(draft, {
      attachments: [...keptAttachments, attachment],
    });
    if (isSaved && replaced) {
      await this.deleteFile(replaced.path);
    }
    return undefined;
  }

  private async sendReport({ body: report, offline }: QueueItem<SubmittedReport>): Promise<void> {
    const { apiClient, queryClient, store } = this.core;
    let incident: Schemas['IncidentResponse'];
    try {
      incident = await createIncident(apiClient, { ...buildRequest(report), offline });
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await this.drafts.saveDraft({ ...report, refusalCode: error.errorCode });
      return;
    }
    for (const attachment of report.attachments) {
      if (incident.attachments.find(({ id }) => id === attachment.id)?.uploadState !== 'done') {
        await this.uploader.enqueueUpload({ ...attachment, incidentId: report.id }, report.title);
      }
    }
    if (store.getState().sync.hasStorageError) {
      // The uploads are queued in memory alone, so the stored draft is the files' only record.
      this.drafts.hideDraft(report.id);
    } else {
      await this.drafts.deleteDraft(report.id);
    }
    void queryClient.invalidateQueries({ queryKey: ['incident'] });
  }

  /** A kill between moving a file and saving its draft leaves a file that nothing refers to. */
  private async deleteUnusedFiles(): Promise<void> {
    const reports = [
      ...this.drafts.getDrafts(),
      ...this.reports.getItems().map(({ body }) => body),
    ];
    const usedPaths = new Set([
      ...reports.flatMap(({ attachments }) => attachments.map(({ path }) => path)),
      ...this.uploader.getQueuedPaths(),
    ]);
    const paths = await this.core.adapters.mediaCapture.files.listPaths(this.core.userId);
    await Promise.all(
      paths.filter((path) => !usedPaths.has(path)).map((path) => this.deleteFile(path)),
    );
  }

  /** A file that cannot be deleted now is deleted at the next launch. */
  private deleteFile(path: string): Promise<void> {
    const { crashReports, mediaCapture } = this.core.adapters;
    return mediaCapture.files.deletePath(path).catch(crashReports.reportError);
  }
}
