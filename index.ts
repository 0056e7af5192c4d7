import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
// After `expo`, whose TextDecoder it replaces.
import './src/polyfills';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { deleteAbandonedMedia } from './src/adapters/deleteAbandonedMedia';
import { App } from './src/app/App';

void preventAutoHideAsync();
deleteAbandonedMedia();

const adapters = createDeviceAdapters();
registerRootComponent(() => createElement(App, { adapters }));
