import type { RootStackParamList } from './navigation.types';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
