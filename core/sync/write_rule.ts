import type { AchievementDef, Exercise, Program, Workout } from "../contract/content";
import type { Input, Reply } from "../contract/endpoints";
import type { writeEndpoints } from "../contract/endpoints/writes";
import type { Draft, DraftReader } from "./draft";
import type { Redating } from "./redate";
import type { Slice } from "./slice";
import type { WriteTimes } from "./write_order";
import type { PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";

export type WriteRoute = keyof typeof writeEndpoints;

export interface WriteContent {
    programs: ReadonlyMap<string, Program>;
    workouts: ReadonlyMap<string, Workout>;
    exercises: ReadonlyMap<string, Exercise>;
    /** The names of exercises that an editor has deleted. Only the server knows them. */
    deletedExercises?: ReadonlyMap<string, string>;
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

/** Names something that one write brings about and a later one relies on, such as `session:<id>`. */
export type Need = `${string}:${string}`;

/** How the phone's queue treats a write, where that is not the usual way. */
export interface QueueHandling<R extends WriteRoute> {
    /** Queued even when the rule refuses it on the phone, because the server may know more. */
    queuedIfRefused?: boolean;
    /** Her answer keeps the time when she first made it, and adds `answeredAt`. Other answers are new decisions. */
    answerKeepsTime?: boolean;
    /** A 404 means that what she wanted gone is gone, so there is nothing to tell her. */
    doneIfNotFound?: boolean;
    /** Whether the app made it by itself, so that it is not counted among her unsent changes. */
    isAutomatic?(input: Input<R>): boolean;
    /** The input to queue, with what the phone showed her added, so that a later edit cannot change it. */
    asShown?(input: Input<R>, content: WriteContent): Input<R>;
    /** The times and dates in its input, put right when a sync finds that the phone's clock was wrong. */
    redate?(input: Input<R>, to: Redating): Partial<Input<R>>;
    /** The workouts that its rule reads. The phone keeps them for as long as it is queued. */
    workoutIds?(input: Input<R>): readonly string[];
    /** What it brings about. While it awaits her answer or access, so do the later writes that name any of it. */
    makes?(input: Input<R>): Need[];
    /** What it means nothing without. It waits with the write that makes it, and is discarded with that too. */
    needs?(input: Input<R>): Need[];
    /** Like `needs`, but it goes by itself if that write is discarded. */
    follows?(input: Input<R>): Need[];
}

export interface WriteRule<R extends WriteRoute> {
    /** Rows to read first, when the slice depends on them: a log's date says which day to judge again. */
    lookUp?(input: Input<R>): Slice;
    /** Every row that the rest of the rule may read. */
    slice(input: Input<R>, context: WriteContext, lookedUp: DraftReader): Slice;
    /** For a create: whether its id has been used, even by a row since deleted. If so, nothing is applied. */
    isRepeat?(draft: DraftReader, input: Input<R>): boolean;
    /** Changes the draft, or throws a Refusal. */
    apply(draft: Draft, input: Input<R>, context: WriteContext): void;
    /** Read from the data afterwards, so that a repeated write gets its answer too. */
    reply(draft: DraftReader, input: Input<R>, today: PlainDate): Reply<R>;
    /** When she needed access, if not at `madeAt`. */
    accessMoment?(input: Input<R>): Instant;
    queue?: QueueHandling<R>;
}

export type WriteRules = { [R in WriteRoute]: WriteRule<R> };

export const noReply = () => ({});
