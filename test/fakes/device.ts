// The phone's network and foreground state.
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const networkListeners = new Set<(state: { isConnected: boolean }) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

export const networkState = { isConnected: true };

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const fakeNetworkModule = {
  getNetworkStateAsync: async () => networkState,
  addNetworkStateListener: (listener) => addListener(networkListeners, listener),
};

export function resetDevice() {
  networkState.isConnected = true;
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => addListener(appStateListeners, listener);
}

export async function setOnline(isConnected: boolean) {
  networkState.isConnected = isConnected;
  await act(async () => networkListeners.forEach((listener) => listener(networkState)));
}

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}
