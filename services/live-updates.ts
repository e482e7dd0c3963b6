/** Keeps one WebSocket open while a user is signed in and the server is reachable. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { generateRecordId } from '@/lib/ids';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

import type { DeviceServices } from './device';
import { LiveEventHandler } from './live-events';
import { endSession } from './session';

const INSTALLATION_ID_KEY = 'installation-id';
const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat after 25 idle seconds, so a socket that is silent for this long is dead. */
export const IDLE_TIMEOUT_MS = 60_000;

/** The push token. It only addresses this installation within one user's sockets, so it is not a secret. */
async function loadInstallationId(): Promise<string> {
  const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? generateRecordId();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

class LiveConnection {
  private closeSocket: (() => void) | undefined;
  /** The idle timeout while a socket is open, otherwise the reconnect delay. */
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private refusedToken: string | undefined;

  constructor(
    private readonly device: DeviceServices,
    private readonly pushToken: string,
    private readonly eventHandler: LiveEventHandler,
  ) {}

  /** Replaces the socket. The server starts each one with a resync, which catches up on missed changes. */
  readonly reconnect = (): void => {
    this.disconnect();
    const { serverUrl, session } = useSessionStore.getState();
    if (!session || !useConnectivityStore.getState().isOnline) return;
    this.reconnectAfter(IDLE_TIMEOUT_MS);
    this.closeSocket = this.device.liveSocket.connect({
      url: `${serverUrl.replace(/^http/i, 'ws')}/live`,
      firstFrame: JSON.stringify({ token: session.token, pushToken: this.pushToken }),
      onFrame: (frame) => {
        this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        this.reconnectAfter(IDLE_TIMEOUT_MS);
        this.eventHandler.handleFrame(frame);
      },
      onClose: (code) => this.handleClose(code, session.token),
    });
  };

  disconnect(): void {
    clearTimeout(this.timeout);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  private reconnectAfter(delayMs: number): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(this.reconnect, delayMs);
  }

  private handleClose(code: number, token: string): void {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      // A password change closes the socket before its response delivers the new token, so one refusal is not final.
      if (token === this.refusedToken) return void endSession(this.device.secureStore, 'expired');
      this.refusedToken = token;
    }
    // The jitter spreads the reconnects of all phones after a server restart.
    this.reconnectAfter(this.reconnectDelayMs * (1 + Math.random() / 2));
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }
}

/** Resolves to a function that stops live updates. */
export async function startLiveUpdates(device: DeviceServices): Promise<() => void> {
  const eventHandler = new LiveEventHandler(device.notifier);
  const connection = new LiveConnection(device, await loadInstallationId(), eventHandler);
  const unsubscribeFromSession = useSessionStore.subscribe(({ session }, previousState) => {
    if (session?.token === previousState.session?.token) return;
    connection.reconnect();
    if (!session) void device.notifier.dismissAll();
  });
  const unsubscribeFromConnectivity = useConnectivityStore.subscribe((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) connection.reconnect();
  });
  // The system suspends a background app without closing its socket.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') connection.reconnect();
  });
  connection.reconnect();
  return () => {
    unsubscribeFromSession();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    connection.disconnect();
    eventHandler.stop();
  };
}
