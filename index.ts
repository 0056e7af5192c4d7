import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
// After `expo`, whose TextDecoder it replaces.
import './src/polyfills';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { deleteStaleCacheFiles } from './src/adapters/deleteStaleCacheFiles';
import { App } from './src/app/App';

void preventAutoHideAsync();
deleteStaleCacheFiles();

const adapters = createDeviceAdapters();
registerRootComponent(() => createElement(App, { adapters }));
