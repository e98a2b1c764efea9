import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { session, useCurrentAccount } from "./current_account";
import { rebuildNotifications } from "./notifications";

const TASK = "sync";
/** The system treats it as a lower bound. */
const EVERY_MINUTES = 60;

// The entry file imports this, because a start in the background may never load a route.
defineTask(TASK, async () => {
    await session.restore().catch(console.warn);
    const { account } = useCurrentAccount.getState();
    // The keychain could not be read, so nobody knows yet who is signed in.
    if (account === undefined) return BackgroundTaskResult.Failed;
    if (!account) return BackgroundTaskResult.Success;
    await account.healthSync.sync();
    // Not `syncInForeground`: her zone follows only the phone that she has open.
    const level = await account.sync();
    // Another phone may have moved a session, and the reminders beyond those scheduled come due in turn.
    await rebuildNotifications();
    return level ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

/** Has the system wake the app now and then, to read the health store and send the queue. */
export function scheduleBackgroundSync(): Promise<void> {
    return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
