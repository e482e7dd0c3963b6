/** Renders screens in the real router and providers, on the in-memory API and fake device services. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { FakeApi } from '@/dev/fakes/api';
import { FakeDeviceServices } from '@/dev/fakes/device';
import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import { httpClient } from '@/services/api-client';
import type { Language, Role } from '@/services/generated';
import { clearQueryCache } from '@/services/query-client';
import { startSession } from '@/services/session';
import { startApp } from '@/services/startup';
import { useConnectivityStore } from '@/stores/connectivity';
import { useFeedbackStore } from '@/stores/feedback';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { buildSession } from '../fixtures/account';

export const SERVER_URL = 'https://seamport.test';

/** Replaced before each test. */
export let api: FakeApi;
export let device: FakeDeviceServices;
/** The router's current location. */
export const currentRoute: { pathname: string; params: object } = { pathname: '', params: {} };
let stopApp: (() => void) | undefined;

beforeEach(async () => {
  api = new FakeApi();
  device = new FakeDeviceServices();
  httpClient.defaults.adapter = api.adapter;
  useSessionStore.setState(useSessionStore.getInitialState());
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  stopTestApp();
  await clearQueryCache();
});

export function stopTestApp() {
  stopApp?.();
  stopApp = undefined;
}

interface StartOptions {
  /** Null starts signed out. */
  role?: Role | null;
  language?: Language;
}

/** Starts the services outside React, as `registerApp` does. */
export async function startTestApp({ role = 'admin', language = 'en' }: StartOptions = {}) {
  stopTestApp();
  usePreferencesStore.setState({ language });
  stopApp = await startApp(device, SERVER_URL);
  if (role) await startSession(device.secureStore, buildSession({ role, language }));
}

function TestLayout() {
  Object.assign(currentRoute, { pathname: usePathname(), params: useGlobalSearchParams() });
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

async function renderRoutes(context: Parameters<typeof getMockContext>[0], url: string, options?: StartOptions) {
  await startTestApp(options);
  render(
    <DeviceServicesContext value={device}>
      <ExpoRoot context={getMockContext(context)} location={url} />
    </DeviceServicesContext>,
  );
  await act(async () => {});
}

/** Renders one screen. Any other route renders nothing, and `currentRoute` shows where the screen navigated. */
export function renderScreen(
  Screen: ComponentType,
  { params = {}, ...options }: StartOptions & { params?: Record<string, string> } = {},
) {
  const routes = { _layout: TestLayout, screen: () => <Screen />, index: () => null, '[...other]': () => null };
  return renderRoutes(routes, `/screen?${new URLSearchParams(params)}`, options);
}

export function renderWithProviders(element: ReactElement, options?: StartOptions) {
  return renderScreen(() => element, options);
}

/** Renders the whole of `app/`. It loads every screen, so use it only for flows across layouts. */
export function renderApp(url: string, options?: StartOptions) {
  return renderRoutes('./app', url, options);
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => void fireEvent.press(element));
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setOnline(isOnline: boolean) {
  api.isReachable = isOnline;
  await act(async () => device.connectivity.setOnline(isOnline));
}
