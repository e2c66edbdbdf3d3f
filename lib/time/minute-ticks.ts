import { MINUTE_MS } from './units';

/** Calls `listener` at the start of every minute. Returns a function that unsubscribes. */
export function subscribeToMinutes(getNow: () => number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (getNow() % MINUTE_MS),
    );
  }

  scheduleTick();
  return () => clearTimeout(timer);
}
