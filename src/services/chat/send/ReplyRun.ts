import { updateMessage } from '@/db/messageRepository';
import { saveOpenRequests, type OpenRequest } from '@/db/openRequestRepository';
import { getFileProgress } from '@/services/artifacts/getFileProgress';
import { waitForAbort } from '@/services/waitForAbort';
import { toFailure, type ErrorCode, type Failure } from '@/types/SatchelError';
import type { NewArtifact } from '@/types/artifact';
import type { Message } from '@/types/conversation';

import type { ChatContext } from '../ChatDependencies';
import type { ActiveReply, FileProgress } from '../ChatService';
import {
  ReplyGeneration,
  type GenerationRequest,
  type GenerationSnapshot,
} from '../reply/ReplyGeneration';
import type { FinishedReply } from './createReplyCommitter';
import { createThrottle } from './createThrottle';

export interface ReplyRunInput {
  /** The pending row. When a reply is continued, it holds the earlier text. */
  reply: Message;
  request: GenerationRequest;
  signal: AbortSignal;
  onUpdate(activeReply: ActiveReply): void;
}

/** Just under 30 updates a second. */
const UPDATE_INTERVAL_MS = 34;
/** Leaves time for the write, so that a kill loses less than a second of text. */
const CHECKPOINT_INTERVAL_MS = 750;
const MESSAGES_PER_TURN = 2;
/** After these, polling the same video job again cannot succeed. */
const FINAL_JOB_ERRORS: ErrorCode[] = [
  'reply_video_failed',
  'reply_video_expired',
  'reply_media_missing',
  'file_media_too_large',
  'file_media_unsupported',
];

/** Connects one generation to the screen and to the database while it streams. */
export class ReplyRun {
  private readonly context: ChatContext;
  private readonly input: ReplyRunInput;
  private readonly generation: ReplyGeneration;
  private readonly accountId: string | null;
  private readonly startedAt = Date.now();
  private readonly artifacts: NewArtifact[] = [];
  private jobId: string | null;

  private readonly updates = createThrottle(() => this.publishUpdate(), UPDATE_INTERVAL_MS);
  // The final write reports a storage failure, so a failed checkpoint does not end the reply.
  private readonly checkpoints = createThrottle(
    () => void this.saveCheckpoint().catch(toFailure),
    CHECKPOINT_INTERVAL_MS,
  );

  constructor(context: ChatContext, input: ReplyRunInput) {
    const { artifacts, adapters, provider } = context;
    this.context = context;
    this.input = input;
    this.accountId = context.account.store.getState().account?.id ?? null;
    this.jobId = input.reply.jobId;
    this.generation = new ReplyGeneration(input.request, {
      provider,
      signal: input.signal,
      createUuid: () => adapters.device.createUuid(),
      onChange: () => {
        this.updates.scheduleCall();
        this.checkpoints.scheduleCall();
      },
      onMediaJob: (jobId) => {
        this.jobId = jobId;
        return this.saveCheckpoint();
      },
      saveDocument: async (call) =>
        this.addFile(await artifacts.writeDocument(input.reply.id, call)),
      saveMedia: async (media) => this.addFile(await artifacts.writeMedia(input.reply.id, media)),
    });
  }

  publishUpdate(): void {
    const snapshot = this.generation.getSnapshot();
    const { id, text, reasoning, reasoningDurationMs } = this.getMessage(snapshot);
    const { phase, progress } = snapshot;
    const file = this.getFileProgress(snapshot);
    this.input.onUpdate({
      messageId: id,
      phase,
      progress,
      text,
      reasoning,
      reasoningDurationMs,
      file,
    });
  }

  /** Never rejects. An abort ends it at once, without waiting for the provider or for a file. */
  async completeReply(): Promise<FinishedReply> {
    const { signal } = this.input;
    const failure = await Promise.race([
      this.generation.generateReply().then(
        () => null,
        (error: unknown) => (signal.aborted ? null : toFailure(error)),
      ),
      waitForAbort(signal).then(() => null),
    ]);
    this.updates.close();
    this.checkpoints.close();

    const snapshot = this.generation.getSnapshot();
    return {
      message: { ...this.getMessage(snapshot), ...this.getOutcome(failure) },
      artifacts: this.artifacts,
      requests: this.getRequests(snapshot),
    };
  }

  private getOutcome(failure: Failure | null): Partial<Message> {
    if (failure) {
      const jobId = FINAL_JOB_ERRORS.includes(failure.code) ? null : this.jobId;
      return { status: 'error', failure, jobId };
    }
    return this.input.signal.aborted ? { status: 'stopped' } : { status: 'done', jobId: null };
  }

  private getMessage(snapshot: GenerationSnapshot): Message {
    const { reply } = this.input;
    return {
      ...reply,
      text: reply.text + snapshot.text,
      reasoning: [reply.reasoning, snapshot.reasoning].filter(Boolean).join('\n\n'),
      reasoningDurationMs: snapshot.reasoningDurationMs ?? reply.reasoningDurationMs,
      finishReason: snapshot.finishReason,
      outputTokens: snapshot.usage.reduce(
        (sum, usage) => sum + usage.outputTokens,
        reply.outputTokens,
      ),
      tokensPerSecond: snapshot.tokensPerSecond,
      omittedMessageCount:
        reply.omittedMessageCount + snapshot.droppedTurnCount * MESSAGES_PER_TURN,
      jobId: this.jobId,
    };
  }

  private getRequests(snapshot: GenerationSnapshot): OpenRequest[] {
    return snapshot.usage.map(({ requestId, outputTokens }) => ({
      id: requestId,
      accountId: this.accountId,
      modelId: this.input.request.model.id,
      outputTokens,
      occurredAt: this.startedAt,
    }));
  }

  private getFileProgress({ mediaKind, partialCall }: GenerationSnapshot): FileProgress | null {
    if (mediaKind) return { kind: mediaKind, fileName: null, itemCount: 0 };
    return partialCall === null ? null : getFileProgress(partialCall);
  }

  private async addFile(artifact: NewArtifact): Promise<void> {
    if (this.input.signal.aborted) await this.context.adapters.files.deletePath(artifact.localPath);
    else this.artifacts.push(artifact);
  }

  private async saveCheckpoint(): Promise<void> {
    const snapshot = this.generation.getSnapshot();
    const { id, text, reasoning, reasoningDurationMs, outputTokens, jobId } =
      this.getMessage(snapshot);
    const changes = { text, reasoning, reasoningDurationMs, outputTokens, jobId };
    await this.context.database.transaction(async (session) => {
      await updateMessage(session, id, { ...changes, status: 'streaming' });
      await saveOpenRequests(session, this.getRequests(snapshot));
    });
  }
}
