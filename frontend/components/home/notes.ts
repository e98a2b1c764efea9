import type { PlainDate } from "@fitness/core/time/dates";
import { createStore, useStore, type StoreApi } from "zustand";
import type { Account } from "@/state/account";
import { useAccount } from "@/state/hooks";

const KEY = "home-notes";
const DISMISSALS_KEPT = 20;

/** What Home remembers on this phone. Losing it costs at most one offer too many or too few. */
interface Notes {
    /** The last day on which the app was opened without access. */
    lapsedOn?: PlainDate;
    dismissed: string[];
}

type Entry = { store: StoreApi<Notes | undefined>; loaded: Promise<void> };
const entries = new WeakMap<Account, Entry>();

function entryOf(account: Account): Entry {
    const known = entries.get(account);
    if (known) return known;
    const store = createStore<Notes | undefined>(() => undefined);
    const loaded = account.storage.cache
        .read<Notes>(KEY)
        .then((notes) => store.setState(notes ?? { dismissed: [] }));
    entries.set(account, { store, loaded });
    return { store, loaded };
}

/** Undefined until they are read, so that a dismissed card never flashes up. */
export function useNotes(): Notes | undefined {
    return useStore(entryOf(useAccount()).store);
}

export async function saveNotes(account: Account, change: Partial<Notes>): Promise<void> {
    const { store, loaded } = entryOf(account);
    await loaded;
    store.setState(change);
    await account.storage.cache.write(KEY, store.getState());
}

export function dismiss(account: Account, { dismissed }: Notes, card: string): Promise<void> {
    return saveNotes(account, { dismissed: [...dismissed, card].slice(-DISMISSALS_KEPT) });
}
