import './src/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { runBackgroundCheck } from './src/lib/backgroundCheck';
import { createNativeServices } from './src/native';
import { registerBackgroundTask } from './src/native/backgroundFetch';

// The bundler inlines this variable.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

// Android also evaluates this file without a UI, for background fetch and notification presses.
const services = createNativeServices(apiUrl);

registerBackgroundTask(() => runBackgroundCheck(services));
registerRootComponent(() => <App services={services} />);
