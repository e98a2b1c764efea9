import { createStore } from "zustand/vanilla";
import { keysUnder, type KeyValueStore } from "./key_value_store";
import { decode, encode, type UnreadableReason } from "./versions";
import {
    kindOf,
    WORK_KINDS,
    type ListKind,
    type SingleKind,
    type WorkFormat,
    type WorkKind,
    type WorkName,
    type WorkValue,
} from "./work_kinds";

export type UnreadableListener = (kind: WorkKind, reason: UnreadableReason) => void;

/** Where an unreadable value goes when a new one needs its name. */
const KEPT = "kept:";

const formatOf = (name: WorkName): WorkFormat<unknown> => WORK_KINDS[kindOf(name)];

/** What only this phone has. A value that cannot be read is reported and reads as none, and is never lost. */
export function createWorkStorage(
    store: KeyValueStore,
    prefix: string,
    withRoom: (write: () => Promise<void>) => Promise<void>,
    onUnreadable?: UnreadableListener,
) {
    /** The names of the values that could not be read. */
    const unreadable = createStore(() => ({ names: [] as string[] }));
    const freedNames = new Map<WorkName, Promise<void>>();
    let closed = false;

    function noteUnreadable(names: string[], moved?: string): void {
        unreadable.setState((known) => ({
            names: [...new Set([...known.names, ...names])].filter((name) => name !== moved),
        }));
    }

    function valueOf<Name extends WorkName>(name: Name, stored: string | null): WorkValue<Name> | undefined {
        if (stored === null) return undefined;
        const { versions, schema } = formatOf(name);
        const decoded = decode(versions, stored, (value) => schema().safeParse(value).success);
        if ("value" in decoded) return decoded.value as WorkValue<Name>;
        if (!unreadable.getState().names.includes(name)) onUnreadable?.(kindOf(name), decoded.unreadable);
        noteUnreadable([name]);
        return undefined;
    }

    const save = (name: string, encoded: string) =>
        withRoom(async () => void (closed || (await store.setItem(prefix + name, encoded))));

    async function moveAsideIfUnreadable(name: WorkName): Promise<void> {
        const stored = await store.getItem(prefix + name);
        if (stored === null || valueOf(name, stored) !== undefined) return;
        const keptName = `${KEPT}${name}:${(await keysUnder(store, `${prefix}${KEPT}${name}:`)).length}`;
        await save(keptName, stored);
        await store.multiRemove([prefix + name]);
        noteUnreadable([keptName], name);
    }

    /** Settles once nothing unreadable lies under a name. An item of a list has an id, so its name is its own. */
    function free(name: WorkName): Promise<void> | undefined {
        if (kindOf(name) !== name) return undefined;
        const freed =
            freedNames.get(name) ??
            moveAsideIfUnreadable(name).catch((error) => {
                freedNames.delete(name);
                throw error;
            });
        freedNames.set(name, freed);
        return freed;
    }

    return {
        unreadable,
        read: async <Name extends SingleKind>(name: Name) =>
            valueOf(name, await store.getItem(prefix + name)),
        async readAll<Kind extends ListKind>(kind: Kind): Promise<WorkValue<Kind>[]> {
            const entries = await store.multiGet(await keysUnder(store, prefix + kind));
            return entries
                .map(([key, stored]) => valueOf(key.slice(prefix.length) as Kind, stored))
                .filter((value) => value !== undefined);
        },
        async write<Name extends WorkName>(name: Name, value: WorkValue<Name>): Promise<void> {
            const encoded = encode(formatOf(name).versions, value);
            await free(name);
            await save(name, encoded);
        },
        async remove(...names: WorkName[]): Promise<void> {
            // `Promise.all` would take extra turns, in which a later write could overtake this removal.
            for (const name of names) await free(name);
            await store.multiRemove(names.map((name) => prefix + name));
        },
        /** Adds to `unreadable` what earlier launches moved aside. */
        async findKept(): Promise<void> {
            noteUnreadable((await keysUnder(store, prefix + KEPT)).map((key) => key.slice(prefix.length)));
        },
        /** Nothing is stored after this. */
        close: () => void (closed = true),
    };
}
