export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns whether any listener received `value`. */
    emit(value: Value): boolean {
      for (const listener of [...listeners]) listener(value);
      return listeners.size > 0;
    },
  };
}
