import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices({
  databaseName: 'elegecen.db',
  storageKeyPrefix: '',
  domLoadTimeoutMs: 15_000,
});

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
