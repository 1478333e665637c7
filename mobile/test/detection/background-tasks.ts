import * as TaskManager from 'expo-task-manager';

/** Runs a task as the OS would. The test file must mock expo-task-manager. */
export async function runTask(
  taskName: string,
  data: unknown,
  error: TaskManager.TaskManagerError | null = null,
) {
  const [, executeTask] = jest
    .mocked(TaskManager.defineTask)
    .mock.calls.findLast(([name]) => name === taskName)!;
  await executeTask({ data, error, executionInfo: { eventId: 'event-1', taskName } });
}
