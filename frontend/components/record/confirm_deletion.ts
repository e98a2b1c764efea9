import type { WorkoutLog } from "@fitness/core/contract/training";
import { derivedId } from "@fitness/core/ids";
import type { MemberData } from "@fitness/core/sync/tables";
import type { Instant } from "@fitness/core/time/instants";
import { localDate } from "@fitness/core/time/zones";
import { deletionEffects } from "@fitness/core/training/log_detail";
import { i18n } from "@/locales/i18n";
import type { Account } from "@/state/account";
import { now } from "@/state/clock";
import { withWrite, type Content } from "@/state/view";
import { ask } from "@/util/ask";

const t = i18n.getFixedT(null, "record");

/** Tries the deletion on a copy of her data, since another log may take this one's place. */
function describeEffects(log: WorkoutLog, data: MemberData, content: Content, madeAt: Instant) {
    const { timezone } = data.user;
    const trial = { id: derivedId(log.id, "trial"), input: { id: log.id }, madeAt, timezone };
    const after = withWrite(data, { ...trial, route: "DELETE /logs/:id" }, content);
    const effects = deletionEffects(log, data, after, localDate(madeAt, timezone));
    const { pointsLost, streakBefore: was, streakAfter: is } = effects;
    return [
        effects.isReplaced && t("delete.replaced"),
        pointsLost > 0 ? t("delete.points", { count: pointsLost }) : t("delete.noPoints"),
        is.current < was.current && t("delete.dayStreak", { count: was.current, after: is.current }),
        is.weeks < was.weeks && t("delete.weekStreak", { before: was.weeks, after: is.weeks }),
        effects.reopensSession && t("delete.session"),
    ];
}

export function confirmDeletion(account: Account, log: WorkoutLog): Promise<true | undefined> {
    const { data, content } = account.member.getState();
    const effects = data?.tables.logs[log.id]
        ? describeEffects(log, data, content, now())
        : [t("delete.older"), t("log.olderNeedsConnection")];
    return ask({
        title: t("delete.title"),
        message: [t("delete.sets"), ...effects, t("delete.badges")].filter(Boolean).join(" "),
        choices: [{ label: i18n.t("delete"), value: true, variant: "danger" }],
        cancel: t("delete.keep"),
    });
}
