import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createEmitter } from '@/utils/createEmitter';
import { useToastController } from './useToastController';

it.each([
  ['keeps', 'can still run', true],
  ['dismisses', 'can no longer run', false],
])('%s a toast whose action %s after a change in the background', (_result, _condition, isAvailable) => {
  const services = { changes: createEmitter() };
  const { result } = renderHook(useToastController, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  const action = { label: 'Undo', onPress: jest.fn(), isAvailable: () => isAvailable };
  act(() => result.current.setToast({ message: 'Survey deleted', action }));

  act(() => services.changes.emit('photos'));

  expect(result.current.toast !== null).toBe(isAvailable);
});
