export interface ForegroundMonitor {
  /**
   * Calls `listener` each time the app returns to the foreground. Returns a
   * function that removes the listener.
   */
  subscribe(listener: () => void): () => void;
}
