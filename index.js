// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { createNativeAdapters } from '@/adapters/native';
import { App } from '@/App';
import { AccountManager } from '@/services/account/AccountManager';

import { name as appName } from './app.json';

// Created outside React: Android keeps JavaScript running after the activity is gone, and starts it
// with no activity for a notification event, whose handler the adapters register here.
const manager = new AccountManager(createNativeAdapters());
void manager.restore();

function PhoneApp() {
  return <App manager={manager} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
