export class Emitter<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...values: Arguments) => void>();

  emit(...values: Arguments): void {
    for (const listener of this.listeners) {
      listener(...values);
    }
  }

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: (...values: Arguments) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
