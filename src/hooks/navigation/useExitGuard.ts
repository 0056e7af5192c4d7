import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/** Leaves the screen past its guard, at most once. `navigate` must remove the screen, and defaults to going back. */
type ExitScreen = (navigate?: () => void) => void;

/** While `isGuarded` is true, Back, the back gesture and any other removal of the screen call `onExitAttempt` instead. */
export const useExitGuard = (isGuarded: boolean, onExitAttempt: (exitScreen: ExitScreen) => void): ExitScreen => {
  const navigation = useNavigation();
  const isExitingRef = useRef(false);

  const exitScreen: ExitScreen = (navigate = () => navigation.goBack()) => {
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    navigate();
  };

  usePreventRemove(isGuarded, ({ data }) => {
    // React Navigation does not intercept the same action twice.
    if (isExitingRef.current) navigation.dispatch(data.action);
    else onExitAttempt(exitScreen);
  });

  return exitScreen;
};
