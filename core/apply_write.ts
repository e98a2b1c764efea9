import type { Input } from "./contract/endpoints";
import { Draft } from "./sync/draft";
import type { Changes, MemberData } from "./sync/tables";
import { earlier } from "./time/dates";
import type { Instant } from "./time/instants";
import { localDate } from "./time/zones";
import { announceAchievements, reportActivity } from "./steps/writes";
import { addPhoto, deleteBodyEntry, deletePhoto, saveBodyEntry } from "./body/writes";
import { logWorkout } from "./training/log_writes";
import {
    createCollection,
    deleteCollection,
    renameCollection,
    setCollectionRecipe,
    setFavourite,
} from "./recipes/writes";
import { endSchedule, scheduleProgram, shiftSchedule } from "./schedule/program_writes";
import { changeSession, undoSessionChange } from "./schedule/session_writes";
import { changeSettings, openDaysBeforeOnboarding } from "./profile/writes";
import type { WriteContent, WriteContext, WriteRoute, WriteRule } from "./sync/write_rule";

export const WRITE_RULES: { [R in WriteRoute]: WriteRule<R> } = {
    "PATCH /me": changeSettings,
    "POST /schedules": scheduleProgram,
    "POST /schedules/:id/shift": shiftSchedule,
    "POST /schedules/:id/end": endSchedule,
    "PATCH /sessions/:id": changeSession,
    "POST /sessions/:id/undo": undoSessionChange,
    "POST /logs": logWorkout,
    "PUT /activity": reportActivity,
    "POST /achievements/announced": announceAchievements,
    "PUT /body-entries/:date": saveBodyEntry,
    "DELETE /body-entries/:date": deleteBodyEntry,
    "POST /photos": addPhoto,
    "DELETE /photos/:id": deletePhoto,
    "PUT /favourites/:recipeId": setFavourite,
    "POST /collections": createCollection,
    "PATCH /collections/:id": renameCollection,
    "DELETE /collections/:id": deleteCollection,
    "PUT /collections/:id/recipes/:recipeId": setCollectionRecipe,
};

/** One change that a member made: the same value in the phone's queue and in the server's transaction. */
export interface Write<R extends WriteRoute = WriteRoute> {
    id: string;
    route: R;
    input: Input<R>;
    madeAt: Instant;
    /** Her zone when she made it. */
    timezone: string;
}

export function contextOf(write: Write, now: Instant, content: WriteContent): WriteContext {
    const madeAt = earlier(write.madeAt, now);
    const { id: writeId, timezone } = write;
    return { writeId, madeAt, timezone, today: localDate(madeAt, timezone), now, content };
}

/** Throws a Refusal when a rule says no. */
export function applyWrite<R extends WriteRoute>(
    data: MemberData,
    write: Write<R>,
    context: WriteContext,
): { data: MemberData; changes: Changes } {
    const draft = new Draft(data);
    const rule = WRITE_RULES[write.route];
    if (!rule.isRepeat?.(data.tables, write.input)) {
        openDaysBeforeOnboarding(draft, context);
        rule.apply(draft, write.input, context);
    }
    return draft.finish();
}
