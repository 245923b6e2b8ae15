export type DomTaskErrorCode =
  'aborted' | 'loadTimeout' | 'callTimeout' | 'reloaded' | 'methodFailed' | 'ended';

export class DomTaskError extends Error {
  constructor(
    readonly code: DomTaskErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'DomTaskError';
  }
}
