import { createRuntime } from '@/lib/state/runtime';

/** Starts a new process on the phone that `services` fakes, and waits for its first refresh. */
export async function launchRuntime(services) {
  const runtime = createRuntime(services);
  await runtime.refreshAll();
  return runtime;
}

/** The fakes use only microtasks, so every task has ended by the next turn of the event loop. */
export async function dispatchAndSettle(runtime, action) {
  runtime.store.dispatch(action);
  await new Promise(setImmediate);
}
