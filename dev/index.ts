import { isRunningInExpoGo } from 'expo';
import { NativeModules, Platform } from 'react-native';

import type { AppDependencies } from '../src/app-services';
import { registerApp } from '../src/register-app';
import { createHttpClient } from '../src/services/api/client';
import { createExpoAdapters } from '../src/services/device/expo';
import { createBrowserAdapters } from './browser/adapters';
import { createDemoDependencies } from './demo';
import { FakeDeviceCalendar } from './fakes/calendar';

const DEV_SERVER_PORT = 8080;

/** By default the dev server runs on `bundleHostname`, the computer that serves the bundle. */
function getApiUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHostname}:${DEV_SERVER_PORT}`;
}

function createBrowserDependencies(): AppDependencies {
  const apiUrl = window.testSettings?.apiUrl ?? getApiUrl(window.location.hostname);
  return { adapters: createBrowserAdapters(), httpClient: createHttpClient(apiUrl) };
}

function createPhoneDependencies(): AppDependencies {
  // Expo's `hostUri` is set only in Expo Go. The bundle's URL is known to a debug build too.
  const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  const apiUrl = getApiUrl(bundleUrl.hostname);
  const adapters = createExpoAdapters(apiUrl);
  // Expo Go has no calendar module.
  if (isRunningInExpoGo()) adapters.calendar = new FakeDeviceCalendar();
  return { adapters, httpClient: createHttpClient(apiUrl) };
}

const dependencies = Platform.OS === 'web' ? createBrowserDependencies() : createPhoneDependencies();
// `npm run demo` sets the variable. A development bundle reads it at run time, so Metro does not cache it.
const isDemo = window.testSettings?.isDemo ?? process.env.EXPO_PUBLIC_DEMO === '1';

registerApp(isDemo ? createDemoDependencies(dependencies.adapters) : dependencies);
