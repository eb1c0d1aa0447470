import { AppState } from 'react-native';

const listeners = new Set();

/** Gives React Native's AppState mock working subscriptions, starting in the foreground. */
export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
