export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...parameters) =>
      [...listeners].forEach(listener => listener(...parameters)),
  };
}
