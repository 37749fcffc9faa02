import type { ForegroundMonitor } from '../../src/ports/ForegroundMonitor';

export class FakeForegroundMonitor implements ForegroundMonitor {
  private readonly listeners = new Set<() => void>();

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enterForeground(): void {
    this.listeners.forEach(listener => listener());
  }
}
