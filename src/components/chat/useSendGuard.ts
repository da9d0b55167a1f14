import { useCallback, useState } from 'react';

import { useAvailability } from '@/hooks/useAvailability';
import { useServices } from '@/hooks/useServices';
import type { BlockReason, ReplyOptions, SendResult } from '@/services/chat/ChatService';
import { toFailure } from '@/types/SatchelError';
import type { Availability } from '@/types/model';

/** Starts a reply. It runs again, possibly with more options, when the user resolves a block. */
export type SendRequest = (options: ReplyOptions) => Promise<SendResult>;

export interface SendGuard {
  /** Why the last request was not sent. Null again once the cause has gone. */
  blockReason: BlockReason | null;
  isSubmitting: boolean;
  /**
   * Runs `prepareSend` once, then `request`, which is kept if it is blocked. It never rejects: an error
   * becomes a block.
   */
  submitRequest: (request: SendRequest, prepareSend?: () => Promise<void>) => Promise<SendResult>;
  /** Runs the blocked request again, after `prepareSend` has removed the cause. */
  resubmitRequest: (resolution: {
    prepareSend?: () => Promise<void>;
    options?: ReplyOptions;
  }) => void;
  dismissBlock: () => void;
}

interface Submission {
  request: SendRequest;
  options: ReplyOptions;
}

type Block = Submission & { reason: BlockReason };

function toBlockedResult(error: unknown): SendResult {
  return { status: 'blocked', reason: { type: 'failure', failure: toFailure(error) } };
}

function isBlockResolved(reason: BlockReason, availability: Availability): boolean {
  if (reason.type === 'noModel') return availability.isAvailable;
  if (reason.type !== 'unavailable') return false;
  return availability.isAvailable || availability.reason !== reason.reason;
}

/** Holds the blocked request of a conversation whose model is `modelId`, for `<SendBlockCard>`. */
export function useSendGuard(modelId: string | null): SendGuard {
  const { device } = useServices().adapters;
  const availability = useAvailability(modelId);
  const [block, setBlock] = useState<Block | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  if (block && isBlockResolved(block.reason, availability)) setBlock(null);

  const runRequest = useCallback(
    async (submission: Submission, prepareSend?: () => Promise<void>): Promise<SendResult> => {
      setBlock(null);
      setIsSubmitting(true);
      const result = await Promise.resolve(prepareSend?.())
        .then(() => submission.request(submission.options))
        .catch(toBlockedResult);
      setIsSubmitting(false);
      if (result.status === 'blocked') setBlock({ ...submission, reason: result.reason });
      else device.playHaptic('send');
      return result;
    },
    [device],
  );
  const submitRequest = useCallback(
    (request: SendRequest, prepareSend?: () => Promise<void>) =>
      runRequest({ request, options: {} }, prepareSend),
    [runRequest],
  );

  return {
    blockReason: block?.reason ?? null,
    isSubmitting,
    submitRequest,
    resubmitRequest: ({ prepareSend, options }) => {
      if (!block) return;
      void runRequest(
        { request: block.request, options: { ...block.options, ...options } },
        prepareSend,
      );
    },
    dismissBlock: () => setBlock(null),
  };
}
