import '@/config/polyfills';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { setAppServices } from '@/services/platform/appServices';
import { nativeServices } from '@/services/platform/nativeServices';

setAppServices(nativeServices);
registerRootComponent(App);
