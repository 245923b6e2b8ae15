import type { ComponentType } from 'react';

import { DomTaskChannel } from './DomTaskChannel';
import { DomTaskError } from './DomTaskError';
import type { DomTaskBridge, DomTaskMethods, DomTaskProps, ProgressListener } from './domTaskProtocol';

export type CallDomMethod<Methods extends DomTaskMethods> = <Name extends keyof Methods & string>(
  methodName: Name,
  input: Parameters<Methods[Name]>[0],
  onProgress?: ProgressListener,
) => Promise<Awaited<ReturnType<Methods[Name]>>>;

interface DomTaskOptions {
  /** A dynamic `import()` of the `'use dom'` module, so that it is loaded only on use. */
  loadComponent(): Promise<{ default: ComponentType<DomTaskProps> }>;
  /** Limits each method call. Time spent in the app between calls is not counted. */
  callTimeoutMs: number;
  signal?: AbortSignal;
}

interface MountedDomTask {
  id: number;
  Component: ComponentType<DomTaskProps>;
  bridge: DomTaskBridge;
}

/** Runs code that needs a DOM or a JIT in hidden DOM components, which `DomTaskHost` mounts. */
export class DomTaskRunner {
  private mountedTasks: readonly MountedDomTask[] = [];
  private readonly listeners = new Set<() => void>();
  private lastTaskId = 0;

  /** `loadTimeoutMs` limits the time from `runTask` until the DOM component is ready for calls. */
  constructor(private readonly options: { loadTimeoutMs: number }) {}

  /**
   * Mounts a DOM component, lets `performCalls` call its methods one after another, and unmounts it. Rejects
   * with a `DomTaskError` on a timeout, an abort or a WebView reload, without waiting for `performCalls`.
   */
  async runTask<Methods extends DomTaskMethods, Result>(
    { loadComponent, callTimeoutMs, signal }: DomTaskOptions,
    performCalls: (callMethod: CallDomMethod<Methods>) => Promise<Result>,
  ): Promise<Result> {
    const id = ++this.lastTaskId;
    const channel = new DomTaskChannel();
    const abortTask = (): void => channel.close(new DomTaskError('aborted', 'The task was aborted'));
    const callMethod = (
      methodName: string,
      input: unknown,
      onProgress?: ProgressListener,
    ): Promise<unknown> => channel.sendCall({ methodName, input }, callTimeoutMs, onProgress);
    const mountComponent = async (): Promise<void> => {
      const { default: Component } = await channel.raceClosure(loadComponent());
      this.setMountedTasks([...this.mountedTasks, { id, Component, bridge: channel.bridge }]);
    };

    signal?.addEventListener('abort', abortTask);
    if (signal?.aborted) {
      abortTask();
    }
    try {
      await Promise.all([mountComponent(), channel.waitForLoad(this.options.loadTimeoutMs)]);
      return await channel.raceClosure(performCalls(callMethod as CallDomMethod<Methods>));
    } finally {
      signal?.removeEventListener('abort', abortTask);
      channel.close(new DomTaskError('ended', 'The task has ended'));
      this.setMountedTasks(this.mountedTasks.filter((task) => task.id !== id));
    }
  }

  readonly getMountedTasks = (): readonly MountedDomTask[] => this.mountedTasks;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private setMountedTasks(tasks: readonly MountedDomTask[]): void {
    this.mountedTasks = tasks;
    this.listeners.forEach((listener) => listener());
  }
}
