/* eslint-env jest */

/**
 * Loads one of src/services/device afresh, on a phone with these native
 * modules. Only they are stand-ins: each library's own JavaScript runs.
 */
export function loadOnPhone(name, modules, { os = 'ios', version = 36 } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Object.assign(NativeModules, modules);
  Object.defineProperties(Platform, {
    OS: { value: os },
    Version: { value: version },
  });
  return require(`../../src/services/device/${name}`)[name];
}

/** A native method that rejects. */
export const rejecting = (code, message = code) =>
  jest.fn().mockRejectedValue(Object.assign(new Error(message), { code }));

/** A TurboModule's event: call it to subscribe, and `emit` to send. */
export function nativeEvent() {
  const listeners = new Set();
  const subscribe = listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  subscribe.emit = value => listeners.forEach(listener => listener(value));
  return subscribe;
}

/** Sends one of the system's events to the phone that was loaded last. */
export const emitOnPhone = (event, payload) =>
  require('react-native').DeviceEventEmitter.emit(event, payload);
