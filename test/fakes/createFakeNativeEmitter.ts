import { EventEmitter } from 'node:events';

/** The event methods of an Expo native module or shared object. */
export const createFakeNativeEmitter = () => {
  const emitter = new EventEmitter();
  return {
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    removeAllListeners: (eventName) => void emitter.removeAllListeners(eventName),
    emit: (eventName, payload = null) => void emitter.emit(eventName, payload),
  };
};
