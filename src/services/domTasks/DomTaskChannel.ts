import { DomTaskError } from './DomTaskError';
import type { DomTaskBridge, DomTaskCall, DomTaskReply, ProgressListener } from './domTaskProtocol';

interface Deferred<Value> {
  promise: Promise<Value>;
  resolve(value: Value): void;
}

function createDeferred<Value>(): Deferred<Value> {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** The app's end of the connection to one DOM component. It carries one call at a time. */
export class DomTaskChannel {
  private readonly load = createDeferred<void>();
  private readonly closure = createDeferred<Error>();
  private nextCall = createDeferred<DomTaskCall>();
  private activeCall: { reply: Deferred<DomTaskReply>; onProgress?: ProgressListener } | null = null;
  private isLoaded = false;

  readonly bridge: DomTaskBridge = {
    onLoad: async () => {
      if (this.isLoaded) {
        this.close(new DomTaskError('reloaded', 'The WebView was reloaded and lost the state of the task'));
      }
      this.isLoaded = true;
      this.load.resolve();
    },
    takeCall: async () => {
      const call = await Promise.race([this.closure.promise.then(() => null), this.nextCall.promise]);
      this.nextCall = createDeferred();
      return call;
    },
    onProgress: async (fraction) => this.activeCall?.onProgress?.(fraction),
    onReply: async (reply) => this.activeCall?.reply.resolve(reply),
  };

  /** Rejects every pending and later operation with `error`. Only the first call has an effect. */
  close(error: Error): void {
    this.closure.resolve(error);
  }

  /** Settles like `promise`, or rejects as soon as the channel closes. */
  raceClosure<Value>(promise: Promise<Value>): Promise<Value> {
    return Promise.race([this.closure.promise.then((error) => Promise.reject(error)), promise]);
  }

  waitForLoad(timeoutMs: number): Promise<void> {
    const error = new DomTaskError('loadTimeout', `The DOM component did not load within ${timeoutMs} ms`);
    return this.raceTimeout(this.load.promise, timeoutMs, error);
  }

  async sendCall(call: DomTaskCall, timeoutMs: number, onProgress?: ProgressListener): Promise<unknown> {
    if (this.activeCall) {
      throw new Error(`Method "${call.methodName}" was called before the previous call settled`);
    }
    this.activeCall = { reply: createDeferred(), onProgress };
    this.nextCall.resolve(call);
    try {
      const error = new DomTaskError('callTimeout', `Method "${call.methodName}" exceeded ${timeoutMs} ms`);
      const reply = await this.raceTimeout(this.activeCall.reply.promise, timeoutMs, error);
      if (reply.isError) {
        throw new DomTaskError('methodFailed', `Method "${call.methodName}" failed: ${reply.message}`);
      }
      return reply.output;
    } finally {
      this.activeCall = null;
    }
  }

  private raceTimeout<Value>(promise: Promise<Value>, timeoutMs: number, error: Error): Promise<Value> {
    const timer = setTimeout(() => this.close(error), timeoutMs);
    return this.raceClosure(promise).finally(() => clearTimeout(timer));
  }
}
