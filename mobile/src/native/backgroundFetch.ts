import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that either system allows. The actual one is usually longer.
const MINIMUM_INTERVAL_MIN = 15;

/** Runs `task` periodically in the background, on Android after the app was closed too. */
export async function registerBackgroundTask(task: () => Promise<void>): Promise<void> {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } finally {
      // The system throttles an app that leaves a task unfinished.
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MIN,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
    // iOS rejects if the user switched Background App Refresh off. The foreground checks remain.
  ).catch(() => {});
}
