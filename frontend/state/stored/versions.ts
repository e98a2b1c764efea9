/** The shapes that one kind of stored value has had, as a chain of steps from each to the next. */
export interface Versions<Value> {
    /** The number of today's shape. Values are stored with it. */
    current: number;
    /** Takes a value that was stored in shape number `from` through every later step. */
    upgrade(value: unknown, from: number): Value;
    /** Adds a shape. A step that has been released is never changed or removed. */
    next<Next>(step: (previous: Value) => Next): Versions<Next>;
}

function chain<Value>(current: number, upgrade: Versions<Value>["upgrade"]): Versions<Value> {
    return {
        current,
        upgrade,
        next: <Next>(step: (previous: Value) => Next) =>
            chain(current + 1, (value, from) =>
                from > current ? (value as Next) : step(upgrade(value, from)),
            ),
    };
}

export const firstVersion = <Value>() => chain(1, (value) => value as Value);

export type UnreadableReason = "damaged" | "newer";
export type Decoded<Value> = { value: Value } | { unreadable: UnreadableReason };

export function encode<Value>({ current }: Versions<Value>, value: Value): string {
    return JSON.stringify({ version: current, value });
}

/** Never throws. `isValid` sees the value after its last step. */
export function decode<Value>(
    versions: Versions<Value>,
    stored: string,
    isValid: (value: unknown) => boolean = () => true,
): Decoded<Value> {
    try {
        const { version, value } = JSON.parse(stored);
        if (!Number.isInteger(version) || version < 1) return { unreadable: "damaged" };
        if (version > versions.current) return { unreadable: "newer" };
        const upgraded = versions.upgrade(value, version);
        return isValid(upgraded) ? { value: upgraded } : { unreadable: "damaged" };
    } catch {
        return { unreadable: "damaged" };
    }
}
