import { AppState } from 'react-native';

/** The types of Android's foreground service while it runs, and otherwise null. */
export const service = { types: null };

export default {
  async start(task, { foregroundServiceType }) {
    if (AppState.currentState !== 'active') throw new Error('Not allowed from the background');
    service.types = foregroundServiceType;
    void task().then(() => (service.types = null));
  },
};
