import { pbkdf2, pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { ProgressListener } from '../domTasks/domTaskProtocol';

export type KeyDerivationMethods = {
  /** Resolves with the key in hexadecimal. */
  deriveKey(
    input: { passwordHex: string; saltHex: string; iterationCount: number },
    onProgress: ProgressListener,
  ): Promise<string>;
};

interface TaskScheduler {
  postTask<Result>(
    task: () => Promise<Result>,
    options: { priority: 'background'; signal: AbortSignal },
  ): Promise<Result>;
}

const KEY_BYTE_COUNT = 32;
const TIME_SLICE_MS = 25;
const PROGRESS_INTERVAL_MS = 100;
const SAMPLE_ITERATION_COUNT = 5000;
const MAX_ESTIMATED_FRACTION = 0.99;

function measureSampleMs(): number {
  const startMs = performance.now();
  pbkdf2(sha256, 'sample', 'sample', { c: SAMPLE_ITERATION_COUNT });
  return Math.max(performance.now() - startMs, 1);
}

/** @noble/hashes reports no progress, so it is extrapolated from a sample. The first sample warms up the JIT. */
function estimateDurationMs(iterationCount: number): number {
  return (Math.min(measureSampleMs(), measureSampleMs()) * iterationCount) / SAMPLE_ITERATION_COUNT;
}

/**
 * In Chromium, `pbkdf2Async` pauses with `scheduler.yield()`, which resumes ahead of timers and React updates
 * and so starves them, unless it inherits a low priority. WebKit has no scheduler and pauses with a timer.
 */
function runAtLowPriority<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
  const { scheduler } = globalThis as { scheduler?: TaskScheduler };
  return scheduler ? scheduler.postTask(task, { priority: 'background', signal }) : task();
}

export function createKeyDerivationMethods(endSignal: AbortSignal): KeyDerivationMethods {
  return {
    async deriveKey({ passwordHex, saltHex, iterationCount }, onProgress) {
      const durationMs = estimateDurationMs(iterationCount);
      const startMs = performance.now();
      const timer = setInterval(
        () => onProgress(Math.min((performance.now() - startMs) / durationMs, MAX_ESTIMATED_FRACTION)),
        PROGRESS_INTERVAL_MS,
      );
      try {
        const options = { c: iterationCount, dkLen: KEY_BYTE_COUNT, asyncTick: TIME_SLICE_MS };
        const key = await runAtLowPriority(
          () => pbkdf2Async(sha256, hexToBytes(passwordHex), hexToBytes(saltHex), options),
          endSignal,
        );
        onProgress(1);
        return bytesToHex(key);
      } finally {
        clearInterval(timer);
      }
    },
  };
}
