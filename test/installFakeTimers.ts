/** Fakes timeouts and intervals only: an async `act` never returns if these schedulers are faked too. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
