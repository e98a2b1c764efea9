import { memberHead, type MemberHead, type MemberRows, type Removal } from "@fitness/core/contract/member";
import type { Slice } from "@fitness/core/sync/slice";
import { and, eq, gt, sql } from "drizzle-orm";
import { asked, askedTable, executeInBatch, ORDER_ASKED } from "../../database/batched";
import { columnsFor } from "../../database/columns";
import type { Queries } from "../../database/database";
import { isAnyOf, jsonFields, jsonList, jsonObject } from "../../database/json";
import { prepared, preparedByForm } from "../../database/prepared";
import { appliedWrites } from "../../models/applied_writes";
import { entitlements } from "../../models/entitlements";
import { removals } from "../../models/removals";
import { users } from "../../models/users";
import { signedOut } from "../access";
import { currentContentVersion } from "../content/version";
import { sliceLists, sliceValueTypes, splitSlice, type SliceForm } from "./slice_query";
import type { MemberModel } from "./table_models";

export interface StoredHead extends MemberHead {
    revision: number;
    fullSyncBefore: number;
    contentVersion: number;
}

/** What to read beside the rows. */
interface Extras {
    head?: boolean;
    /** Which of these writes have been applied. */
    writeIds?: string[];
    /** Only rows changed after this revision, and the removals since. */
    since?: number;
}

interface Found {
    rows: Partial<MemberRows>;
    head: StoredHead;
    applied: { id: string; route: string; overtaken: boolean }[];
    removals: Removal[];
}

/** The part of `Found` that each extra adds. */
type AddedBy = { head: "head"; writeIds: "applied"; since: "removals" };

const USER_ID = asked("userId");

const HEAD = {
    user: jsonObject<MemberHead["user"]>(columnsFor(users, memberHead.shape.user)),
    totals: jsonObject<MemberHead["totals"]>(columnsFor(users, memberHead.shape.totals)),
    entitlement: jsonObject<MemberHead["entitlement"]>(
        columnsFor(entitlements, memberHead.shape.entitlement),
    ),
    goalHistory: users.goalHistory,
    revision: users.revision,
    fullSyncBefore: users.fullSyncBefore,
    contentVersion: currentContentVersion,
};

const lockQuery = prepared((db) =>
    db
        .select(HEAD)
        .from(users)
        .innerJoin(entitlements, eq(entitlements.userId, users.id))
        .where(eq(users.id, sql.placeholder("userId")))
        .for("no key update", { of: users }),
);

/** Her writes take turns from here to the end of the transaction. */
export async function lockMember(tx: Queries, userId: string): Promise<StoredHead> {
    const [head] = await lockQuery(tx).execute({ userId });
    if (!head) throw signedOut();
    return head;
}

type ReadForm = { slice: SliceForm } & Record<keyof Extras, boolean>;

const readQuery = preparedByForm((db, form: ReadForm) => {
    const scope = ({ userId, revision }: MemberModel) =>
        and(eq(userId, USER_ID), form.since ? gt(revision, asked("since")) : undefined);
    const applied = db
        .select(
            jsonFields({
                id: appliedWrites.id,
                route: appliedWrites.route,
                overtaken: appliedWrites.overtaken,
            }),
        )
        .from(appliedWrites)
        .where(and(eq(appliedWrites.userId, USER_ID), isAnyOf(appliedWrites.id, asked("writeIds"))));
    const removed = db
        .select(jsonFields({ table: removals.table, key: removals.key }))
        .from(removals)
        .where(scope(removals));

    const types = { userId: "uuid", writeIds: "uuid[]", since: "integer", ...sliceValueTypes(form.slice) };
    const member = db
        .select({
            rows: sliceLists(db, form.slice, scope),
            id: users.id,
            ...(form.head && { head: HEAD }),
            ...(form.writeIds && { applied: jsonList<Found["applied"][number]>(applied) }),
            ...(form.since && { removals: jsonList<Removal>(removed) }),
        })
        .from(askedTable(types))
        .leftJoin(users, eq(users.id, USER_ID))
        .orderBy(ORDER_ASKED);
    return form.head ? member.leftJoin(entitlements, eq(entitlements.userId, users.id)) : member;
});

/** A slice of her rows in one query, so all of one revision. A row that two selectors match comes twice. */
export async function readMember<Asked extends Extras = Record<never, never>>(
    db: Queries,
    userId: string,
    slice: Slice,
    extras?: Asked,
) {
    const { head = false, writeIds, since }: Extras = extras ?? {};
    const { form, values } = splitSlice(slice);
    const query = readQuery(db, {
        slice: form,
        head,
        writeIds: writeIds !== undefined,
        since: since !== undefined,
    });
    const found = await executeInBatch(query, { userId, writeIds, since, ...values });
    if (found.id === null) throw signedOut();
    // Drizzle leaves `rows` out when the slice is empty.
    const read = { ...found, rows: found.rows ?? {} } as Found;
    return read as Pick<Found, "rows" | AddedBy[keyof Asked & keyof AddedBy]>;
}
