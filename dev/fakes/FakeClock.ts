import type { Clock } from '../../src/ports/Clock';

/** Follows the system clock until `setTime` or `advance` stops it. */
export class FakeClock implements Clock {
  private readonly listeners = new Set<() => void>();

  constructor(private fixedTime?: number) {}

  now(): number {
    return this.fixedTime ?? Date.now();
  }

  /** `undefined` returns to the system clock. */
  setTime(timestamp: number | undefined): void {
    this.fixedTime = timestamp;
    this.listeners.forEach(listener => listener());
  }

  advance(milliseconds: number): void {
    this.setTime(this.now() + milliseconds);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
