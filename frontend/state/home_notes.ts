import type { PlainDate } from "@fitness/core/time/dates";
import { createStore } from "zustand/vanilla";
import type { AccountStorage } from "./storage";

const KEY = "home-notes";
const DISMISSALS_KEPT = 20;

/** What Home remembers on this phone. Losing it costs at most one offer too many or too few. */
interface Notes {
    /** The last day on which the app was opened without access. */
    lapsedOn?: PlainDate;
    dismissed: string[];
}

export function createHomeNotes({ cache }: AccountStorage) {
    /** Undefined until they are read, so that a dismissed card never flashes up. */
    const store = createStore<Notes | undefined>(() => undefined);
    const loaded = cache.read<Notes>(KEY).then((notes) => store.setState(notes ?? { dismissed: [] }));

    async function save(change: Partial<Notes>): Promise<void> {
        await loaded;
        store.setState(change);
        await cache.write(KEY, store.getState());
    }

    function dismiss(card: string): Promise<void> {
        return save({ dismissed: [...(store.getState()?.dismissed ?? []), card].slice(-DISMISSALS_KEPT) });
    }

    return { store, save, dismiss };
}
