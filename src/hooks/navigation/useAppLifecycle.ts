import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** iOS's `inactive` state, such as under a system prompt, counts as foreground. */
export const useIsAppInForeground = (): boolean =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');

/** Hardware runs only while this is true. */
export const useIsScreenVisible = (): boolean => {
  const isFocused = useIsFocused();
  return useIsAppInForeground() && isFocused;
};
