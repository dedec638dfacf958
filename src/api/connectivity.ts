import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function refreshNetworkState(): void {
  getNetworkStateAsync().then(applyNetworkState, () => onlineManager.setOnline(true));
}

/** Feeds the phone's network and foreground state to react-query; returns the unsubscriber. */
export function watchConnectivity(): () => void {
  refreshNetworkState();
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') refreshNetworkState();
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

/** Calls `listener` on reconnect and on return to the foreground; returns the unsubscriber. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribers = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => isActive && listener()),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
