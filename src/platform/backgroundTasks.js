import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at an entry point's module scope: the system starts the task without mounting a view. */
export function defineBackgroundTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
    });
}

export const backgroundTasks = {
    register: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
