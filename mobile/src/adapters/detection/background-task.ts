import * as TaskManager from 'expo-task-manager';

/** The OS keeps the process alive until `handleData` resolves. The task manager logs a rejection. */
export function defineBackgroundTask<Data>(
  taskName: string,
  handleData: (data: Data) => Promise<void>,
): void {
  TaskManager.defineTask<Data>(taskName, async ({ data, error }) => {
    if (error) throw new Error(`${taskName} received an error: ${error.message}`);
    await handleData(data);
  });
}

/** Works after a permission is revoked, unlike expo-location's stop functions on Android. */
export async function stopBackgroundTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}
