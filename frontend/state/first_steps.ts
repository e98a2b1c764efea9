import { createStore } from "zustand/vanilla";
import type { AccountStorage } from "./storage";

const KEY = "first-steps";

/** What follows her details in Onboarding, in order. Anyone who was onboarded elsewhere is "done". */
export type FirstStep = "training" | "health" | "reminders" | "done";

/** Remembers how far she has come on this phone, so that a restart skips nothing. */
export function createFirstSteps({ cache }: AccountStorage) {
    /** The step is undefined until it has been read. */
    const store = createStore<{ step?: FirstStep }>(() => ({}));
    void cache.read<FirstStep>(KEY).then((step = "done") => store.setState({ step }));

    async function goTo(step: FirstStep): Promise<void> {
        store.setState({ step });
        await (step === "done" ? cache.remove(KEY) : cache.write(KEY, step));
    }

    return { store, goTo };
}
