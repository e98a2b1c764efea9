import type { User } from "../contract/user";

// Her rows are held without their owner, on the phone and in the rules. The API's replies name her.

export function ownedBy<Row extends object>(userId: string, row: Row): Row & { userId: string } {
    return { ...row, userId };
}

/** Null for a row that has been removed since the write that is being repeated. */
export function ownedIfThere<Row extends object>(userId: string, row: Row | undefined) {
    return row ? ownedBy(userId, row) : null;
}

export function profileReply(user: User) {
    return { ...user, authId: user.id };
}
