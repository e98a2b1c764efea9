// What she can add to a day, or take off it.
import type { Workout } from "@fitness/core/contract/content";
import type { OutsideWorkout } from "@fitness/core/contract/outside_workouts";
import type { ScheduledSession } from "@fitness/core/contract/training";
import type { PlainDate } from "@fitness/core/time/dates";
import { didThisLog } from "@fitness/core/training/late_records";
import type { Action } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { describeLosses } from "@/components/record/confirm_deletion";
import { i18n } from "@/locales/i18n";
import { now } from "@/state/clock";
import { currentAccount, phone } from "@/state/current_account";
import { ask } from "@/util/ask";
import { formatDate } from "@/util/format";
import { change, undoing } from "./change";

const t = i18n.getFixedT(null, "calendar");

export function addOutsideWorkout(
    workout: Pick<OutsideWorkout, "date" | "kind" | "minutes">,
): Promise<boolean> {
    const id = phone.newId();
    const words = { kind: t(`outsideKind.${workout.kind}`), date: formatDate(workout.date, "short") };
    return change(
        "POST /outside-workouts",
        { id, ...workout },
        {
            message: t("outside.added", words),
            action: undoing(() =>
                change("DELETE /outside-workouts/:id", { id }, { message: t("outside.deleted") }),
            ),
        },
    );
}

/** Asks first, and says what she would lose. */
export async function deleteOutsideWorkout({ id, kind, minutes, date }: OutsideWorkout): Promise<void> {
    const account = currentAccount();
    const isOnPhone = Boolean(account.member.getState().data?.tables.outsideWorkouts[id]);
    const effects = isOnPhone
        ? describeLosses(account, "DELETE /outside-workouts/:id", id).lines
        : [i18n.t("record:delete.older"), i18n.t("record:log.olderNeedsConnection")];
    const sure = await ask({
        title: t("outside.summary", {
            kind: t(`outsideKind.${kind}`),
            minutes,
            date: formatDate(date, "short"),
        }),
        message: [t("outside.deleteQuestion"), ...effects].join(" "),
        choices: [{ label: i18n.t("delete"), value: true, variant: "danger" }],
        cancel: i18n.t("record:delete.keep"),
    });
    if (!sure) return;
    if (isOnPhone)
        return void change("DELETE /outside-workouts/:id", { id }, { message: t("outside.deleted") });
    await account
        .call("DELETE /outside-workouts/:id", { id })
        .then(account.sync)
        .then(() => toast(t("outside.deleted")), showFailure);
}

export function planWorkout(
    { id: workoutId, title }: Pick<Workout, "id" | "title">,
    date: PlainDate,
): Promise<boolean> {
    const id = phone.newId();
    return change(
        "POST /sessions",
        { id, workoutId, date },
        {
            message: t("single.planned", { title, date: formatDate(date, "short") }),
            action: undoing(() => takeOff({ id, title })),
        },
    );
}

export function takeOff(
    { id, title }: Pick<ScheduledSession, "id" | "title">,
    action?: Action,
): Promise<boolean> {
    return change(
        "DELETE /sessions/:id",
        { id },
        {
            message: t("single.takenOff", { title }),
            holds: ({ sessions }) => !sessions[id],
            action,
        },
    );
}

/** For a session that she did without the phone. */
export function markAsDone(session: ScheduledSession, workout: Workout, timezone: string): Promise<boolean> {
    const [id, words] = [phone.newId(), { title: session.title, date: formatDate(session.date, "short") }];
    return change("POST /logs", didThisLog(session, workout, { id, now: now(), timezone }), {
        message: t("session.markedDone", words),
        holds: ({ sessions }) => sessions[session.id]?.status === "done",
        action: undoing(() => change("DELETE /logs/:id", { id }, { message: t("session.unmarked", words) })),
    });
}
