import type { ParseKeys } from 'i18next';

/** A failure with a translated explanation. `message` stays technical. */
export class UserFacingError extends Error {
  readonly messageKey: ParseKeys;
  readonly messageValues: Record<string, string | number>;

  constructor(message: string, messageKey: ParseKeys, messageValues: Record<string, string | number> = {}) {
    super(message);
    this.messageKey = messageKey;
    this.messageValues = messageValues;
  }
}

/** Ends a cancelled operation. It is never shown to the user. */
export class CancellationError extends Error {
  constructor() {
    super('Operation cancelled');
  }
}

// React Native's AbortSignal has no throwIfAborted.
export const throwIfAborted = (signal: AbortSignal): void => {
  if (signal.aborted) throw new CancellationError();
};

export const getErrorMessage = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** Tests the message of `error` and those of its causes, since Drizzle wraps the errors of SQLite. */
export const matchesErrorChain = (error: unknown, pattern: RegExp): boolean =>
  pattern.test(getErrorMessage(error)) ||
  (error instanceof Error && error.cause !== undefined && matchesErrorChain(error.cause, pattern));
