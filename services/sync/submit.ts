/** Saves the new records of one form. Each is stored before it is sent, so closing the app cannot lose it. */
import { generateRecordId } from '@/lib/ids';
import { isOnlineOnly } from '@/lib/queued-operations';
import type { QueuedRecord } from '@/stores/sync-queue';

import { requireAccountScope } from '../account-scope';
import { getErrorStatus, isTimeoutError, UnconfirmedCreateError } from '../api-errors';
import { assertConnection, preventAutomaticReplay } from './online-only';
import { preparePhotos, uploadHeldPhotos } from './photos';
import { buildQueuedRecord, enqueueRecords, holdRecords, type RecordRequest, removeHeldRecords } from './queue';
import { canSendNow } from './replay';
import { sendRecord, type SyncDevice } from './send';
import type { LocalFile } from '../device/file-store';

export interface CreateResult<Created> {
  id: string;
  /** Undefined when the record was queued instead of sent. */
  record: Created | undefined;
  /** Why a photo was not added to the created sample. */
  photoError?: unknown;
}

type NewRequest = Pick<RecordRequest, 'operation' | 'parentId' | 'body'>;

interface Submission {
  scope: string;
  record: QueuedRecord;
  photos: QueuedRecord[];
}

export class RecordSubmitter {
  /** Repeated until the server or the queue has the record, so that a retry never creates a duplicate. */
  private id = generateRecordId();
  private isFormOpen = true;
  /** The submission that got no answer, while the form offers its retry. */
  private unanswered: Submission | undefined;

  constructor(private readonly device: SyncDevice) {}

  openForm(): void {
    this.isFormOpen = true;
  }

  /** Hands an unanswered record to the queue, because the server may already hold it. */
  async closeForm(): Promise<void> {
    this.isFormOpen = false;
    if (this.unanswered) await this.enqueue(this.unanswered);
  }

  async submit(request: NewRequest, photoFiles: readonly LocalFile[]): Promise<CreateResult<object>> {
    if (!this.unanswered) assertConnection(request);
    const submission = await this.prepare(request, photoFiles);
    const { scope, record } = submission;
    if (isOnlineOnly(record.operation) || canSendNow(scope, record)) return this.send(submission);
    try {
      return await this.enqueue(submission);
    } catch (error) {
      if (record.isUnconfirmed) throw new UnconfirmedCreateError(false, { cause: error });
      await this.remove(submission);
      throw error;
    }
  }

  private async prepare(request: NewRequest, photoFiles: readonly LocalFile[]): Promise<Submission> {
    const { id, unanswered } = this;
    const body = { ...request.body, id };
    if (unanswered) return { ...unanswered, record: { ...unanswered.record, body } };
    const scope = requireAccountScope();
    const record = buildQueuedRecord({ ...request, id, body });
    return { scope, record, photos: await preparePhotos(this.device, photoFiles, id, body) };
  }

  private async send(submission: Submission): Promise<CreateResult<object>> {
    const { scope, record, photos } = submission;
    const sentSubmission = { ...submission, record: { ...record, isUnconfirmed: true } };
    this.unanswered = undefined;
    // Full storage does not block a save that the server confirms.
    const isStored = await holdRecords(scope, [sentSubmission.record, ...photos]);
    const result = await sendRecord(record, this.device);
    if (result.outcome === 'accepted') return this.complete(submission, result.data);

    if (result.outcome !== 'deferred') {
      // An open form shows the refusal and still has the input. Otherwise only the queue has it.
      if (this.isFormOpen) await this.remove(submission);
      else await this.enqueue({ ...submission, record: { ...record, isUnconfirmed: false, rejection: result.error } });
      throw result.cause;
    }

    // After a 401, the sign-in screen replaces the form.
    if (!this.isFormOpen || getErrorStatus(result.cause) === 401) {
      await this.enqueue(sentSubmission);
      throw result.cause;
    }
    const isFirstTimeout = isTimeoutError(result.cause) && !record.isUnconfirmed;
    if (isStored && !isFirstTimeout && !isOnlineOnly(record.operation)) {
      // If this write fails, the form offers a retry instead.
      const queuedResult = await this.enqueue(sentSubmission).catch(() => undefined);
      if (queuedResult) return queuedResult;
    }
    this.unanswered = sentSubmission;
    throw new UnconfirmedCreateError(isStored, { cause: result.cause });
  }

  private async complete({ scope, record, photos }: Submission, created: object): Promise<CreateResult<object>> {
    this.id = generateRecordId();
    await removeHeldRecords(scope, [record], this.device.attachmentStore);
    // The sample exists by now, so throwing would invite a duplicate.
    const photoError = await uploadHeldPhotos(this.device, scope, photos).catch((error: unknown) => error);
    return { id: record.id, record: created, photoError };
  }

  private async enqueue({ scope, record, photos }: Submission): Promise<CreateResult<object>> {
    await enqueueRecords(scope, [preventAutomaticReplay(record), ...photos]);
    this.id = generateRecordId();
    this.unanswered = undefined;
    return { id: record.id, record: undefined };
  }

  private remove({ scope, record, photos }: Submission): Promise<void> {
    return removeHeldRecords(scope, [...photos, record], this.device.attachmentStore);
  }
}
