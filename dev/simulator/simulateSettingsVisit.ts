import { yieldToEventLoop } from '@/utils/scheduling';

/** On a phone, changing a permission sends the app to the background and back. `AppState` follows these events. */
export const simulateSettingsVisit = async (): Promise<void> => {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  await yieldToEventLoop();
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
};
