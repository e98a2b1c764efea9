import type { TodaysChoices } from "@fitness/core/training/her_version";

/** In the player's address: `short=1`, and `swaps=<id>:<id>,<id>:<id>` with each written exercise first. */
export type ChoiceParams = { short?: string; swaps?: string };

export function choicesFrom({ short, swaps = "" }: ChoiceParams): TodaysChoices {
    const pairs = [...String(swaps).matchAll(/([\w-]+):([\w-]+)/g)];
    return {
        short: short === "1",
        swaps: Object.fromEntries(pairs.map(([, from = "", to = ""]) => [from, to])),
    };
}

export function paramsFor({ short, swaps = {} }: Partial<TodaysChoices>): ChoiceParams {
    const pairs = Object.entries(swaps).map((pair) => pair.join(":"));
    return { ...(short && { short: "1" }), ...(pairs.length > 0 && { swaps: pairs.join(",") }) };
}
