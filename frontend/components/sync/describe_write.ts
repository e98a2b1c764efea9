import type { Input } from "@fitness/core/contract/endpoints";
import type { MemberData } from "@fitness/core/sync/tables";
import type { PlainDate } from "@fitness/core/time/dates";
import type { Write } from "@fitness/core/apply_write";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import moment from "moment";
import { describeFigures } from "@/components/body/describe_figures";
import { i18n } from "@/locales/i18n";
import type { Content } from "@/state/view";
import { formatDate } from "@/util/format";

type Known = { data: MemberData; content: Content };

const t = i18n.getFixedT(null, "sync");
const day = (date: PlainDate) => formatDate(date, "short");

const programOf = (scheduleId: string, { data }: Known) =>
    data.tables.schedules[scheduleId]?.programTitle ?? t("unnamed.program");

const workoutOf = (sessionId: string, { data }: Known) =>
    data.tables.sessions[sessionId]?.title ?? t("unnamed.workout");

const exerciseOf = (id: string, { content }: Known) =>
    content.exercises.get(id)?.name ?? t("unnamed.exercise");

const DESCRIPTIONS: { [R in WriteRoute]: (input: Input<R>, known: Known) => string } = {
    "PATCH /me"(input) {
        const changed = (Object.keys(input) as (keyof typeof input)[]).filter(
            (key) => input[key] !== undefined,
        );
        return t("write.settings", { fields: changed.map((key) => t(`field.${key}`)).join(", ") });
    },
    "POST /schedules": ({ programId, startDate }, { content }) =>
        t("write.schedule", {
            program: content.programs.get(programId)?.title ?? t("unnamed.program"),
            date: day(startDate),
        }),
    "POST /schedules/:id/shift": ({ id, startDate }, known) =>
        t("write.shift", { program: programOf(id, known), date: day(startDate) }),
    "POST /schedules/:id/end": ({ id }, known) => t("write.end", { program: programOf(id, known) }),
    "POST /breaks": ({ backOn }) => t("write.break", { date: day(backOn) }),
    "POST /shifts/undo": ({ plans }, known) =>
        t("write.undoShift", { programs: plans.map(({ id }) => programOf(id, known)).join(", ") }),
    "POST /sessions": ({ workoutId, date }, { content }) =>
        t("write.planSession", {
            workout: content.workouts.get(workoutId)?.title ?? t("unnamed.workout"),
            date: day(date),
        }),
    "DELETE /sessions/:id": ({ id }, known) => t("write.removeSession", { workout: workoutOf(id, known) }),
    "PATCH /sessions/:id": ({ id, date }, known) =>
        date
            ? t("write.move", { workout: workoutOf(id, known), date: day(date) })
            : t("write.skip", { workout: workoutOf(id, known) }),
    "POST /sessions/:id/undo": ({ id }, known) => t("write.undo", { workout: workoutOf(id, known) }),
    "POST /logs": ({ workoutId, sessionId, completedItems, totalItems }, known) =>
        t("write.log", {
            workout: known.content.workouts.get(workoutId)?.title ?? workoutOf(sessionId ?? "", known),
            done: completedItems,
            total: totalItems,
        }),
    "PATCH /logs/:id": ({ id }, { data }) =>
        t("write.correctLog", { workout: data.tables.logs[id]?.title ?? t("unnamed.workout") }),
    "DELETE /logs/:id": () => t("write.deleteLog"),
    "POST /outside-workouts": ({ kind, minutes, date }) =>
        t("write.outside", { kind: i18n.t(`calendar:outsideKind.${kind}`), minutes, date: day(date) }),
    "DELETE /outside-workouts/:id": () => t("write.deleteOutside"),
    "PUT /swaps/:exerciseId": ({ exerciseId, replacementId }, known) =>
        t("write.swap", {
            from: exerciseOf(exerciseId, known),
            to: exerciseOf(replacementId, known),
        }),
    "DELETE /swaps/:exerciseId": ({ exerciseId }, known) =>
        t("write.removeSwap", { from: exerciseOf(exerciseId, known) }),
    "PUT /activity"({ days }) {
        const date = days[0] && day(days[0].date);
        return days[0]?.source === "manual"
            ? t("write.manualSteps", { steps: days[0].steps, date })
            : t("write.health", { count: days.length, date });
    },
    "POST /achievements/announced": () => t("write.announced"),
    "PUT /body-entries/:date": (entry, { data }) =>
        t("write.body", {
            date: day(entry.date),
            figures: describeFigures(entry, data.user.unitSystem, { inSentence: true }),
        }),
    "DELETE /body-entries/:date": ({ date }) => t("write.deleteBody", { date: day(date) }),
    "POST /photos": ({ date }) => t("write.photo", { date: day(date) }),
    "DELETE /photos/:id": () => t("write.deletePhoto"),
    "PUT /favourites/:recipeId": ({ saved }) => t(saved ? "write.favourite" : "write.unfavourite"),
    "POST /collections": ({ title }) => t("write.createCollection", { title }),
    "PATCH /collections/:id": ({ title }) => t("write.renameCollection", { title }),
    "DELETE /collections/:id": () => t("write.deleteCollection"),
    "PUT /collections/:id/recipes/:recipeId": ({ id, saved }, { data }) =>
        t(saved ? "write.addRecipe" : "write.removeRecipe", {
            collection: data.tables.collections[id]?.title ?? t("unnamed.collection"),
        }),
};

/** A queued write in her words, such as "Move Legs and glutes to Fri 8 Jan". */
export function describeWrite<R extends WriteRoute>({ route, input }: Write<R>, known: Known): string {
    return DESCRIPTIONS[route](input, known);
}

export function describeMoment({ madeAt }: Write): string {
    const made = moment(madeAt);
    return t("madeOn", {
        date: made.format(i18n.t("dateFormat.short")),
        time: made.format(i18n.t("pickerFormat.time")),
    });
}
