/** Decides which calls of a fake fail. Tests replace `shouldFail`. */
export function createFaultInjector<Operation extends string>() {
  const injector = {
    shouldFail: (_operation: Operation) => false,
    throwIfFailing(operation: Operation) {
      if (injector.shouldFail(operation)) throw new Error(`Injected failure in ${operation}`);
    },
  };
  return injector;
}
