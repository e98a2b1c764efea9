import type { WorkoutLog } from "@fitness/core/contract/training";
import { derivedId } from "@fitness/core/ids";
import { found } from "@fitness/core/refusal";
import { localDate } from "@fitness/core/time/zones";
import { deletionEffects, lossesBetween } from "@fitness/core/training/log_detail";
import { i18n } from "@/locales/i18n";
import type { Account } from "@/state/account";
import { now } from "@/state/clock";
import { withWrite } from "@/state/view";
import { ask } from "@/util/ask";

const t = i18n.getFixedT(null, "record");

/** Tries a deletion on a copy of her data, since another workout may take this one's place. */
export function describeLosses(
    account: Account,
    route: "DELETE /logs/:id" | "DELETE /outside-workouts/:id",
    id: string,
) {
    const { data, content } = account.member.getState();
    const before = found(data, "account");
    const [madeAt, { timezone }] = [now(), before.user];
    const after = withWrite(
        before,
        { id: derivedId(id, "trial"), route, input: { id }, madeAt, timezone },
        content,
    );
    const today = localDate(madeAt, timezone);
    const { pointsLost, streakBefore: was, streakAfter: is } = lossesBetween(before, after, today);
    const lines = [
        pointsLost > 0 ? t("delete.points", { count: pointsLost }) : t("delete.noPoints"),
        is.current < was.current && t("delete.dayStreak", { count: was.current, after: is.current }),
        is.weeks < was.weeks && t("delete.weekStreak", { before: was.weeks, after: is.weeks }),
    ].filter((line) => line !== false);
    return { before, after, today, lines };
}

function describeEffects(account: Account, log: WorkoutLog) {
    const { before, after, today, lines } = describeLosses(account, "DELETE /logs/:id", log.id);
    const { isReplaced, reopensSession } = deletionEffects(log, before, after, today);
    return [isReplaced && t("delete.replaced"), ...lines, reopensSession && t("delete.session")];
}

export function confirmDeletion(account: Account, log: WorkoutLog): Promise<true | undefined> {
    const { data } = account.member.getState();
    const effects = data?.tables.logs[log.id]
        ? describeEffects(account, log)
        : [t("delete.older"), t("log.olderNeedsConnection")];
    return ask({
        title: t("delete.title"),
        message: [t("delete.sets"), ...effects, t("delete.badges")].filter(Boolean).join(" "),
        choices: [{ label: i18n.t("delete"), value: true, variant: "danger" }],
        cancel: t("delete.keep"),
    });
}
