import type { Input } from "@fitness/core/contract/endpoints";
import type { Schedule, ScheduledSession } from "@fitness/core/contract/training";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { planOf } from "@fitness/core/schedule/shifts";
import type { PlainDate } from "@fitness/core/time/dates";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import { ask } from "@/util/ask";
import type { Action } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { i18n } from "@/locales/i18n";
import { currentAccount } from "@/state/current_account";
import { formatDate } from "@/util/format";

/** Makes the change and tells her how it went. Resolves to whether it was made. */
async function change<R extends WriteRoute>(route: R, input: Input<R>, message: string, action?: Action) {
    try {
        await currentAccount().write(route, input);
        toast(message, { action });
        return true;
    } catch (error) {
        showFailure(error);
        return false;
    }
}

type Place = NonNullable<ScheduledSession["previous"]>;

/** Takes where the session was before its last move or skip. */
export function undoChange({ id, title }: ScheduledSession, { date, status }: Place): Promise<boolean> {
    const message = i18n.t("calendar:session.undone", { title, date: formatDate(date, "short") });
    const to = { date, status: status === "skipped" ? status : ("planned" as const) };
    return change("POST /sessions/:id/undo", { id, to }, message);
}

function undoFor(session: ScheduledSession): Action {
    return { label: i18n.t("undo"), onPress: () => void undoChange(session, session) };
}

/** Takes the runs as they were before a shift or a break. */
export function undoShiftOf(runs: readonly ProgramRun[]): Action {
    const plans = runs.map(planOf);
    const onPress = () => void change("POST /shifts/undo", { plans }, i18n.t("calendar:shift.undone"));
    return { label: i18n.t("undo"), onPress };
}

export function moveSession(session: ScheduledSession, date: PlainDate): Promise<boolean> {
    const { id, title } = session;
    const message = i18n.t("calendar:session.moved", { title, date: formatDate(date, "short") });
    return change("PATCH /sessions/:id", { id, date }, message, undoFor(session));
}

export function skipSession(session: ScheduledSession): Promise<boolean> {
    const { id, title } = session;
    const message = i18n.t("calendar:session.skipped", { title });
    return change("PATCH /sessions/:id", { id, status: "skipped" }, message, undoFor(session));
}

/** Asks first. */
export async function endProgram({ id, programTitle: title }: Schedule): Promise<boolean> {
    const sure = await ask({
        title: i18n.t("calendar:end.title", { title }),
        message: i18n.t("calendar:end.message"),
        choices: [{ label: i18n.t("calendar:end.action"), value: true, variant: "danger" }],
    });
    return (
        sure === true && change("POST /schedules/:id/end", { id }, i18n.t("calendar:end.ended", { title }))
    );
}
