import type { AchievementDef, Program, Workout } from "../contract/content";
import type { Input, Reply } from "../contract/endpoints";
import type { writeEndpoints } from "../contract/endpoints/writes";
import type { Draft } from "./draft";
import type { Slice } from "./slice";
import type { MemberData, Tables } from "./tables";
import type { WriteTimes } from "./write_order";
import type { PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";

export type WriteRoute = keyof typeof writeEndpoints;

export interface WriteContent {
    programs: ReadonlyMap<string, Program>;
    workouts: ReadonlyMap<string, Workout>;
    achievementDefs: readonly AchievementDef[];
}

/** A write is judged as of when and where it was made, however late it arrives. */
export interface WriteContext extends WriteTimes {
    writeId: string;
    timezone: string;
    /** Her date at `madeAt`. */
    today: PlainDate;
    content: WriteContent;
}

export interface WriteRule<R extends WriteRoute> {
    /** Every row that `apply` and `reply` may read. */
    slice(input: Input<R>, context: WriteContext): Slice;
    /** For a create: whether its id has been used, even by a row since deleted. If so, nothing is applied. */
    isRepeat?(tables: Tables, input: Input<R>): boolean;
    /** Changes the draft, or throws a Refusal. */
    apply(draft: Draft, input: Input<R>, context: WriteContext): void;
    /** Read from the data afterwards, so that a repeated write gets its answer too. */
    reply(data: MemberData, input: Input<R>, today: PlainDate): Reply<R>;
    /** When she needed access, if not at `madeAt`. */
    accessMoment?(input: Input<R>): Instant;
}

export const noReply = () => ({});
