import type { DOMProps } from 'expo/dom';

/** Receives the completed share of a method call, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * The methods that a DOM component serves, by name. Inputs and outputs cross the WebView bridge as JSON, so
 * binary data must be encoded as text.
 */
export type DomTaskMethods = Record<string, (input: never, onProgress: ProgressListener) => Promise<unknown>>;

export interface DomTaskCall {
  methodName: string;
  input: unknown;
}

export type DomTaskReply = { isError: false; output: unknown } | { isError: true; message: string };

/** The async function props through which a DOM component reaches the app. */
export interface DomTaskBridge {
  /** Called once per page load; a second call means that Expo reloaded the WebView. */
  onLoad(): Promise<void>;
  /** Resolves with the next call, or with null when the task has ended. */
  takeCall(): Promise<DomTaskCall | null>;
  onProgress(fraction: number): Promise<void>;
  onReply(reply: DomTaskReply): Promise<void>;
}

export interface DomTaskProps extends DomTaskBridge {
  dom?: DOMProps;
}
