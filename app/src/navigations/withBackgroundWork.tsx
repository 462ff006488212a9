import { useSyncExternalStore } from 'react';
import type { ComponentType } from 'react';
import { AppState } from 'react-native';
import { backgroundTask } from '../helpers/backgroundTask';
import { catchUp } from '../screens/Notifications';

let isOpened = false;
const hasBeenOpened = () => (isOpened ||= AppState.currentState !== 'background');

function onAppStateChange(listener: () => void) {
  const changes = AppState.addEventListener('change', listener);
  return () => changes.remove();
}

/** Lets the system wake the app to catch up. */
export function withBackgroundWork(App: ComponentType): ComponentType {
  backgroundTask.define(catchUp);

  // iOS mounts the root for that too, when a locked keychain would read as having been signed out.
  return function OnceOpened() {
    const wasOpened = useSyncExternalStore(onAppStateChange, hasBeenOpened);
    return wasOpened && <App />;
  };
}
