/** Progress reporting and cancellation for a long operation. */
export interface TaskControl {
  signal: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress: (fraction: number) => void;
  /** Called before a final step that reports no progress and ignores `signal`. */
  onCommitStart?: () => void;
}

/** Reverts one committed command. */
export interface Reversal<Result = void> {
  /** False once a later change has made the command irreversible. */
  canRevert: () => boolean;
  revertChange: () => Result;
}
