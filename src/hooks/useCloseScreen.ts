import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

type Destination = 'previous' | 'capture';

/** For a screen guarded by `usePreventRemove(!isClosed, …)`: navigates after the render that lifts the guard. */
export const useCloseScreen = (): { isClosed: boolean; closeScreen: (destination?: Destination) => void } => {
  const navigation = useNavigation();
  const [destination, setDestination] = useState<Destination | null>(null);

  useEffect(() => {
    // The guard updates in a later effect of the same commit.
    queueMicrotask(() => {
      if (destination === 'previous') navigation.goBack();
      if (destination === 'capture') navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true });
    });
  }, [navigation, destination]);

  return {
    isClosed: destination !== null,
    closeScreen: (newDestination = 'previous') => setDestination(newDestination),
  };
};
