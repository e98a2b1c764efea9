import { createHash } from "node:crypto";

/** Seeded choices, so that a failing seed fails again. */
export function chanceOf(seed: number) {
    let drawn = 0;
    const fraction = () => createHash("sha1").update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
    const below = (limit: number) => Math.floor(fraction() * limit);
    return {
        below,
        happens: (probability: number) => fraction() < probability,
        pick: (options) => options[below(options.length)],
        uuid: () => `${String(drawn++).padStart(8, "0")}-0000-4000-8000-${String(seed).padStart(12, "0")}`,
    };
}
