import type { Unsubscribe } from '../services/device/subscription';

export type Subscribe<Payload = void> = (listener: (payload: Payload) => void) => Unsubscribe;

interface Emitter<Payload> {
  subscribe: Subscribe<Payload>;
  emit(payload: Payload): void;
  hasListeners(): boolean;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(payload) {
      listeners.forEach((listener) => listener(payload));
    },
    hasListeners: () => listeners.size > 0,
  };
}
