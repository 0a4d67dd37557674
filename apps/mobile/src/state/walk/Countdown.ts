/** Android suspends timers in the background, so `onEnd` can be late. `isRunning` reads the clock and never is. */
export class Countdown {
  private endTimeMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onEnd: () => void) {}

  startCountdown(durationMs: number): void {
    this.stopCountdown();
    this.endTimeMs = Date.now() + durationMs;
    this.timer = setTimeout(() => {
      // A timer can fire a millisecond before the clock reaches its time.
      this.endTimeMs = 0;
      this.onEnd();
    }, durationMs);
  }

  stopCountdown(): void {
    clearTimeout(this.timer);
    this.endTimeMs = 0;
  }

  isRunning(): boolean {
    return Date.now() < this.endTimeMs;
  }
}
