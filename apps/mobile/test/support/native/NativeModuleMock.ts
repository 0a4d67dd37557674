/** Like the native modules, a mock delivers its events after the call that caused them has returned. */
export class NativeModuleMock extends globalThis.expo.EventEmitter {
  sendEvent(eventName: string, payload: object) {
    void Promise.resolve().then(() => this.emit(eventName, payload));
  }
}

/** Requires Jest's fake timers. */
export function flushNativeEvents() {
  return jest.advanceTimersByTimeAsync(0);
}
