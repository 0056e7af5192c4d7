/** Progress reporting and cancellation for a long operation. */
export interface TaskControl {
  signal: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress: (fraction: number) => void;
}
