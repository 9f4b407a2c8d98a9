import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Notifies the listeners that are still subscribed to the Jest preset's `AppState` mock. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  AppState.currentState = state;
  await act(async () => listeners.forEach(listener => listener(state)));
}

/** Sends the app to the background and back. */
export async function resumeApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}
