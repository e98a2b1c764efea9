import { bodyWrites } from "./body/writes";
import type { Input } from "./contract/endpoints";
import { pointsWrites } from "./points/writes";
import { openDaysBeforeOnboarding, profileWrites } from "./profile/writes";
import { recipeWrites } from "./recipes/writes";
import { programWrites } from "./schedule/program_writes";
import { sessionWrites } from "./schedule/session_writes";
import { shiftWrites } from "./schedule/shift_writes";
import { stepWrites } from "./steps/writes";
import { Draft } from "./sync/draft";
import { redatingOf, type ClockCorrection } from "./sync/redate";
import { joinSlices, type Slice } from "./sync/slice";
import type { Changes, MemberData } from "./sync/tables";
import type { WriteContent, WriteContext, WriteRoute, WriteRules } from "./sync/write_rule";
import { earlier } from "./time/dates";
import type { Instant } from "./time/instants";
import { localDate } from "./time/zones";
import { correctionWrites } from "./training/correction_writes";
import { logWrites } from "./training/log_writes";
import { outsideWorkoutWrites } from "./training/outside_writes";
import { swapWrites } from "./training/swap_writes";

export const WRITE_RULES: WriteRules = {
    ...profileWrites,
    ...programWrites,
    ...shiftWrites,
    ...sessionWrites,
    ...logWrites,
    ...correctionWrites,
    ...outsideWorkoutWrites,
    ...swapWrites,
    ...stepWrites,
    ...pointsWrites,
    ...bodyWrites,
    ...recipeWrites,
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

/** The time and input of the write as she would have made it, had the phone known the time. */
export function redated<R extends WriteRoute>(write: Write<R>, correction: ClockCorrection) {
    const fields = WRITE_RULES[write.route].queue?.redate?.(write.input, redatingOf(write, correction));
    return { madeAt: correction.trueTime, input: Object.assign({}, write.input, fields) };
}

/** All the rows that a write may read. `data` must hold those that its rule looks up. */
export function sliceFor<R extends WriteRoute>(
    data: MemberData,
    { route, input }: Write<R>,
    context: WriteContext,
): Slice {
    const rule = WRITE_RULES[route];
    const lookUp = rule.lookUp?.(input) ?? {};
    return joinSlices(lookUp, rule.slice(input, context, new Draft(data, lookUp)));
}

/** Changes a draft of the rule's slice. Throws a Refusal when the rule says no. */
export function applyToDraft<R extends WriteRoute>(
    draft: Draft,
    write: Write<R>,
    context: WriteContext,
): void {
    const rule = WRITE_RULES[write.route];
    if (rule.isRepeat?.(draft, write.input)) return;
    openDaysBeforeOnboarding(draft, context);
    rule.apply(draft, write.input, context);
}

/** The same, for data that is already at hand. */
export function applyWrite<R extends WriteRoute>(
    data: MemberData,
    write: Write<R>,
    context: WriteContext,
): { data: MemberData; changes: Changes } {
    const draft = new Draft(data, sliceFor(data, write, context));
    applyToDraft(draft, write, context);
    return draft.finish();
}
