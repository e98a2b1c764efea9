import type { Endpoint } from "@fitness/core/contract/endpoint";
import { endpoints, type Input, type Reply } from "@fitness/core/contract/endpoints";
import { Draft } from "@fitness/core/sync/draft";
import { mayUncoverRows } from "@fitness/core/sync/slice";
import { tablesOf, type Changes, type MemberData } from "@fitness/core/sync/tables";
import { Refusal } from "@fitness/core/refusal";
import { hasAccess } from "@fitness/core/access/entitlement";
import { earlier } from "@fitness/core/time/dates";
import type { Instant } from "@fitness/core/time/instants";
import { localDate } from "@fitness/core/time/zones";
import { applyToDraft, contextOf, sliceFor, WRITE_RULES, type Write } from "@fitness/core/apply_write";
import { notBeforeSignUp } from "@fitness/core/sync/write_order";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import type { Queries } from "../../database/database";
import { isOutage } from "../../database/failures";
import { acceptsWriteFrom, hadAccessAt, noAccess } from "../access";
import type { ContentSnapshot } from "../content/snapshot";
import { inHerTurn } from "../turns";
import { assertWithinAllowances } from "./allowances";
import { lockMember, readMember, type StoredHead } from "./read";
import { REFERENCE_STEPS } from "./references";
import { saveLocked, saveUnlocked, type WriteResult } from "./save";

export interface WriteRequest<R extends WriteRoute> {
    route: R;
    input: Input<R>;
    key?: string;
    madeAt?: Instant;
    timezone?: string;
}

/** A write is accepted if she has access now, or had it when she made it and has not been long without. */
async function assertAccess<R extends WriteRoute>(
    db: Queries,
    member: MemberData,
    write: Write<R>,
    now: Instant,
) {
    const endpoint: Endpoint = endpoints[write.route];
    if (endpoint.access === "member" || hasAccess(member.entitlement, now)) return;
    const moment = WRITE_RULES[write.route].accessMoment?.(write.input) ?? write.madeAt;
    if (await acceptsWriteFrom(db, member.user.id, earlier(moment, now), now)) return;
    // The leeway for an overdue renewal is kept as a period of access.
    if (!(await hadAccessAt(db, member.user.id, now))) throw noAccess();
}

interface Judgement<R extends WriteRoute> {
    reply: Reply<R>;
    /** Absent for a write that was stored before. */
    result?: WriteResult;
    discardedFiles: string[];
}

/** Loads what the rule needs and runs it. */
async function judgeWrite<R extends WriteRoute>(
    db: Queries,
    { user, totals, goalHistory, entitlement }: StoredHead,
    content: ContentSnapshot,
    { route, input, key, madeAt, timezone }: WriteRequest<R>,
    now: Instant,
): Promise<Judgement<R>> {
    const rule = WRITE_RULES[route];
    const discardedFiles: string[] = [];
    const id = key ?? randomUUID();
    const write = {
        id,
        route,
        input,
        madeAt: notBeforeSignUp(madeAt ?? now, user.createdAt, now),
        timezone: timezone ?? user.timezone,
    };
    const judged = contextOf(write, now, content);
    const dataOf = (rows: Changes["rows"] = {}) => ({
        user,
        totals,
        goalHistory,
        entitlement,
        tables: tablesOf(rows),
    });
    const lookedUp = rule.lookUp && (await readMember(db, user.id, rule.lookUp(input)));
    const slice = sliceFor(dataOf(lookedUp?.rows), write, judged);
    const { rows, applied } = await readMember(db, user.id, slice, { writeIds: [id] });
    const before = dataOf(rows);
    const draft = new Draft(before, slice);
    const reply = () => rule.reply(draft, input, localDate(now, draft.head.user.timezone));

    const idUsed = rule.isRepeat?.(draft, input);
    if (applied[0]?.route === route && idUsed !== false) return { reply: reply(), discardedFiles };
    if (applied[0]) throw new Refusal(422, "key_reused", "That Idempotency-Key was used for another change.");
    // A repeated id changes nothing, but its key is still stored: a phone waits to see that.
    if (!idUsed) {
        await assertAccess(db, before, write, now);
        const discardFile = (mediaId: string) => void discardedFiles.push(mediaId);
        await REFERENCE_STEPS[route]?.(input, { tx: db, content, before, discardFile });
    }
    applyToDraft(draft, write, judged);
    const { data, changes, overtaken } = draft.finish();
    await assertWithinAllowances(db, before, data, changes);
    const uncoversRows = mayUncoverRows(before.tables, changes, now);
    return { reply: reply(), result: { data, changes, key, route, overtaken, uncoversRows }, discardedFiles };
}

/**
 * Most writes meet no other, so they need no transaction. Only a save proves that the rule saw her data at one
 * revision, so this gives nothing for any other outcome, even a refusal.
 */
async function tryUnlocked<R extends WriteRoute>(context: Context, userId: string, request: WriteRequest<R>) {
    // These steps touch rows that her revision does not cover.
    if (REFERENCE_STEPS[request.route]) return undefined;
    const { db } = context;
    const { head } = await readMember(db, userId, {}, { head: true });
    const content = await context.content.at(head.contentVersion);
    const judgement = await judgeWrite(db, head, content, request, context.now()).catch((error: unknown) => {
        if (isOutage(error)) throw error;
    });
    return judgement?.result && (await saveUnlocked(db, head, judgement.result)) ? judgement : undefined;
}

function writeLocked<R extends WriteRoute>(context: Context, userId: string, request: WriteRequest<R>) {
    return context.db.transaction(async (tx) => {
        const head = await lockMember(tx, userId);
        const content = await context.content.at(head.contentVersion, tx);
        // The time is read after her row, so that writes with none of their own are made in the order they apply.
        const judgement = await judgeWrite(tx, head, content, request, context.now());
        if (judgement.result) await saveLocked(tx, head, judgement.result);
        return judgement;
    });
}

/** Runs the write's rule on her data, and stores the result with the write's key. */
export async function performWrite<R extends WriteRoute>(
    context: Context,
    userId: string,
    request: WriteRequest<R>,
): Promise<Reply<R>> {
    const { reply, discardedFiles } = await inHerTurn(
        userId,
        async () => (await tryUnlocked(context, userId, request)) ?? writeLocked(context, userId, request),
    );
    await Promise.all(discardedFiles.map((id) => context.media.remove(id)));
    return reply;
}
