import { z } from "zod";
import { entitlement } from "./entitlement";
import { MEMBER_TABLES } from "./tables";
import { goalHistory, totals, user } from "./user";

type Declared = typeof MEMBER_TABLES;

/** The part of a member's data that there is one of. */
export const memberHead = z.object({ user, totals, goalHistory, entitlement });

/** The rest of it, as lists of rows by table. */
export const memberRows = z.object(
    Object.fromEntries(Object.entries(MEMBER_TABLES).map(([name, { row }]) => [name, z.array(row())])) as {
        [Name in keyof Declared]: z.ZodArray<ReturnType<Declared[Name]["row"]>>;
    },
);

export const removal = z.object({ table: memberRows.keyof(), key: z.string() });

export type MemberHead = z.infer<typeof memberHead>;
export type MemberRows = z.infer<typeof memberRows>;
export type Removal = z.infer<typeof removal>;
