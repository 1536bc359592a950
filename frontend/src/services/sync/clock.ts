export interface Clock {
  getTime(): Date;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTime: () => new Date(),
  startTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
