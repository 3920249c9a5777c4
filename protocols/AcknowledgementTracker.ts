import {CommandError} from '../models/deviceCommand';
import type {WriteQueue} from './WriteQueue';

/** Whatever the protocol uses to match a reply to its request. */
export type RequestKey = string | number;

export interface RequestPolicy {
  /** Counted from the end of each write, so time in the queue is not a timeout. */
  timeoutMs: number;
  /** Defaults to 1. More is safe only for an idempotent request. */
  maxAttemptCount?: number;
  /** Written first. Cancels each pending request that has `isCancelledByAbort` or the same key. */
  isAbort?: boolean;
  /** For requests that lead to motion, which must not be written after the abort that overtook them. */
  isCancelledByAbort?: boolean;
}

export interface DeviceRequest extends RequestPolicy {
  key: RequestKey;
  bytes: Uint8Array;
}

interface PendingRequest<Reply> extends DeviceRequest {
  timer?: ReturnType<typeof setTimeout>;
  resolve(reply: Reply): void;
  reject(error: Error): void;
}

/** The one owner of acknowledgements, timeouts and retries on a link. */
export class AcknowledgementTracker<Reply = void> {
  private readonly pending = new Map<RequestKey, PendingRequest<Reply>>();

  constructor(private readonly writeQueue: WriteQueue) {}

  /** Settles with `resolve` or `reject` for its key, or with a `CommandError`: `busy` if the key is already pending. */
  request(request: DeviceRequest): Promise<Reply> {
    if (request.isAbort) {
      this.cancelSupersededRequests(request.key);
    }
    if (this.pending.has(request.key)) {
      return Promise.reject(new CommandError('busy'));
    }
    return new Promise((resolve, reject) => {
      const pendingRequest = {...request, resolve, reject};
      this.pending.set(request.key, pendingRequest);
      void this.writeAttempt(pendingRequest, 1);
    });
  }

  /** Ignores a `key` that is not pending, such as that of a late or repeated reply. */
  resolve(key: RequestKey, reply: Reply): void {
    this.removeRequest(key)?.resolve(reply);
  }

  reject(key: RequestKey, error: Error): void {
    this.removeRequest(key)?.reject(error);
  }

  /** Closes the write queue and rejects every pending request with `disconnected`. */
  close(): void {
    this.writeQueue.close();
    for (const key of this.pending.keys()) {
      this.reject(key, new CommandError('disconnected'));
    }
  }

  private async writeAttempt(
    request: PendingRequest<Reply>,
    attemptCount: number,
  ): Promise<void> {
    const {key, bytes, timeoutMs, maxAttemptCount = 1, isAbort} = request;
    const isSettled = (): boolean => this.pending.get(key) !== request;
    try {
      await this.writeQueue.write(bytes, {
        isUrgent: isAbort,
        isCancelled: isSettled,
      });
    } catch {
      if (!isSettled()) {
        this.reject(key, new CommandError('disconnected'));
      }
    }
    if (isSettled()) {
      return;
    }
    request.timer = setTimeout(() => {
      if (attemptCount < maxAttemptCount) {
        void this.writeAttempt(request, attemptCount + 1);
      } else {
        this.reject(key, new CommandError('timeout'));
      }
    }, timeoutMs);
  }

  private cancelSupersededRequests(abortKey: RequestKey): void {
    for (const {key, isCancelledByAbort} of this.pending.values()) {
      if (isCancelledByAbort || key === abortKey) {
        this.reject(key, new CommandError('cancelled'));
      }
    }
  }

  private removeRequest(key: RequestKey): PendingRequest<Reply> | undefined {
    const request = this.pending.get(key);
    clearTimeout(request?.timer);
    this.pending.delete(key);
    return request;
  }
}
