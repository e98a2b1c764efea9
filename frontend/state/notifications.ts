import { planNotifications, type PlannedNotification } from "@fitness/core/reminders/notifications";
import { AppState } from "react-native";
import { i18n } from "@/locales/i18n";
import { notifier } from "@/services/notifier";
import type { ReminderText } from "@/services/notifier/notifier";
import { formatDate } from "@/util/format";
import type { Account } from "./account";
import { useCurrentAccount } from "./current_account";

/** Changes come in bursts, and planning must not hold up the tap that caused them. */
const GATHER_MS = 250;

function wordsOf(planned: PlannedNotification): Omit<ReminderText, "id"> {
    const t = i18n.getFixedT(null, "reminders");
    switch (planned.kind) {
        case "session":
            return {
                title: t("session.title", { count: planned.titles.length }),
                body: t("session.body", { titles: planned.titles.join(" · ") }),
                path: "/",
                channel: "reminders",
            };
        case "trial": {
            const date = formatDate(planned.endsOn, "long");
            return {
                title: t("trial.title"),
                body: t(planned.willRenew ? "trial.renews" : "trial.ends", { date }),
                path: "/profile/subscription",
                channel: "reminders",
            };
        }
        case "set_over":
        case "rest_over":
            return {
                title: t(`${planned.kind}.title`),
                body: t(`${planned.kind}.body`, { exercise: planned.exercise }),
                path: "/workout",
                channel: "timers",
            };
    }
}

function wantedNow() {
    const { account } = useCurrentAccount.getState();
    const data = account?.member.getState().data;
    if (!account || !data) return [];
    const { clock, player } = account;
    return planNotifications(data, player.store.getState().active, clock.now(), clock.offsetMs()).map(
        (planned) => ({
            time: planned.at,
            // The id holds all that it says, so a notification that is already right is left alone.
            text: { id: JSON.stringify(planned), ...wordsOf(planned) },
        }),
    );
}

async function reconcile(): Promise<void> {
    const { account } = useCurrentAccount.getState();
    // Until the workout under way has been read, its timers would look unwanted.
    if (account) await account.player.loaded;
    const held = await notifier.scheduledIds();
    const wanted = wantedNow();
    const stale = held.filter((id) => !wanted.some(({ text }) => text.id === id));
    await Promise.all(stale.map(notifier.cancel));
    for (const { time, text } of wanted) {
        if (!held.includes(text.id)) await notifier.scheduleReminder(time, text);
    }
}

let lastJob = Promise.resolve();

/** One job at a time, so that a slow rebuild cannot bring back what a later one removed. */
function inTurn(job: () => Promise<void>): Promise<void> {
    return (lastJob = lastJob.then(job).catch(console.warn));
}

/** Makes the phone's notifications equal to the plan, once. It never rejects. */
export function rebuildNotifications(): Promise<void> {
    return inTurn(reconcile);
}

// Not tied to unmounting: Android also unmounts the app when she backs out of it.
useCurrentAccount.subscribe(({ account }) => {
    if (account === null) void inTurn(notifier.cancelAll);
});

/** Keeps the phone's notifications equal to the plan, until the returned function is called. */
export function keepNotificationsPlanned(account: Account): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function rebuild() {
        clearTimeout(timer);
        timer = undefined;
        void rebuildNotifications();
    }
    const rebuildSoon = () => void (timer ??= setTimeout(rebuild, GATHER_MS));

    rebuildSoon();
    const stops = [account.member, account.player.store, account.clock.store].map((store) =>
        store.subscribe(rebuildSoon),
    );
    // Timers stop on the way out, and the permission may have changed on the way back.
    const appState = AppState.addEventListener("change", rebuild);
    return () => {
        clearTimeout(timer);
        for (const stop of stops) stop();
        appState.remove();
    };
}
