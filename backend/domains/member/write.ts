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
import { acceptsWriteFrom, hadAccessAt, noAccess } from "../access";
import { transactionInHerTurn } from "../turns";
import { assertWithinAllowances } from "./allowances";
import { lockMember, readMember } from "./read";
import { REFERENCE_STEPS } from "./references";
import { saveMember } from "./save";

export interface WriteRequest<R extends WriteRoute> {
    route: R;
    input: Input<R>;
    key?: string;
    madeAt?: Instant;
    timezone?: string;
}

/** A write is accepted if she has access now, or had it when she made it and has not been long without. */
async function assertAccess<R extends WriteRoute>(
    tx: Queries,
    member: MemberData,
    write: Write<R>,
    now: Instant,
) {
    const endpoint: Endpoint = endpoints[write.route];
    if (endpoint.access === "member" || hasAccess(member.entitlement, now)) return;
    const moment = WRITE_RULES[write.route].accessMoment?.(write.input) ?? write.madeAt;
    if (await acceptsWriteFrom(tx, member.user.id, earlier(moment, now), now)) return;
    // The leeway for an overdue renewal is kept as a period of access.
    if (!(await hadAccessAt(tx, member.user.id, now))) throw noAccess();
}

/** Locks her row, loads what the rule needs, runs it, and stores the result with the write's key. */
export async function performWrite<R extends WriteRoute>(
    context: Context,
    userId: string,
    { route, input, key, madeAt, timezone }: WriteRequest<R>,
): Promise<Reply<R>> {
    const rule = WRITE_RULES[route];
    const discardedFiles: string[] = [];

    const answer = await transactionInHerTurn(context, userId, async (tx) => {
        const head = await lockMember(tx, userId);
        // Read under the lock, so that writes with no time of their own are made in the order they apply.
        const now = context.now();
        const content = await context.content.at(head.contentVersion, tx);
        const { user, totals, goalHistory, entitlement } = head;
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
        const lookedUp = rule.lookUp && (await readMember(tx, userId, rule.lookUp(input)));
        const slice = sliceFor(dataOf(lookedUp?.rows), write, judged);
        const { rows, applied } = await readMember(tx, userId, slice, { writeIds: [id] });
        const before = dataOf(rows);
        const draft = new Draft(before, slice);
        const reply = () => rule.reply(draft, input, localDate(now, draft.head.user.timezone));

        const idUsed = rule.isRepeat?.(draft, input);
        if (applied[0]?.route === route && idUsed !== false) return reply();
        if (applied[0])
            throw new Refusal(422, "key_reused", "That Idempotency-Key was used for another change.");
        // A repeated id changes nothing, but its key is still stored: a phone waits to see that.
        if (!idUsed) {
            await assertAccess(tx, before, write, now);
            const discardFile = (mediaId: string) => void discardedFiles.push(mediaId);
            await REFERENCE_STEPS[route]?.(input, { tx, content, before, discardFile });
        }
        applyToDraft(draft, write, judged);
        const { data, changes, overtaken } = draft.finish();
        await assertWithinAllowances(tx, before, data, changes);
        const uncoversRows = mayUncoverRows(before.tables, changes, now);
        await saveMember(tx, head, data, changes, { key, route, overtaken, uncoversRows });
        return reply();
    });

    await Promise.all(discardedFiles.map((id) => context.media.remove(id)));
    return answer;
}
