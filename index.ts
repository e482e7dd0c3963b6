import Constants from 'expo-constants';

import { registerApp } from './register-app';
import { deviceServices } from './services/device';

registerApp(deviceServices, Constants.expoConfig?.extra?.defaultServerUrl ?? '');
