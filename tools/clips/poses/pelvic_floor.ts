import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { foot, free, loop, reach, rep, to, touch } from "./notation";
import { ON_CHAIR, ON_THIGHS, SITTING, SUPINE } from "./positions";

const handOnBelly = (y: number) => [reach(-27, y, { z: -4, flare: 70, end: 92 }), free(101, 91)] as const;
const BREATHED_OUT: Pose = { ...SUPINE, arms: handOnBelly(19.5) };
const BREATHED_IN: Pose = { ...SUPINE, curl: -8, nod: 13, effort: 1, arms: handOnBelly(23.5) };

const RELAXED: Pose = {
    ...SITTING,
    curl: 8,
    arms: [touch(4, -27, { z: -3, flare: 62, end: 118 }), ON_THIGHS],
};
const LIFTED: Pose = { ...RELAXED, curl: -3, effort: 1 };

// Arms on the floor would hide the gap under her back.
const ON_RIBS = reach(-32, 21, { z: -4, flare: 100, end: 92 });
const ARCHED: Pose = {
    ...SUPINE,
    hip: [0, 11.4],
    shoulders: [-46.3, 9.8],
    curl: -36,
    nod: 30,
    arms: ON_RIBS,
};
const FLATTENED: Pose = { ...SUPINE, hip: [0, 11], curl: 12, nod: 1, effort: 1, arms: ON_RIBS };

export const PELVIC_FLOOR: Record<string, Exercise> = {
    "belly-breathing": loop(BREATHED_IN, [to(BREATHED_OUT, 3.6, 0.6), to(BREATHED_IN, 3, 0.4)], {
        mark: "belly",
    }),
    "pelvic-floor-lift": loop(LIFTED, [to(RELAXED, 1, 0.7), to(LIFTED, 1, 0.8)], {
        ...ON_CHAIR,
        mark: "pelvic floor",
    }),
    "pelvic-tilt": loop(FLATTENED, [to(ARCHED, 1.3, 0.3), to(FLATTENED, 1.3, 0.6)], { mark: "lower back" }),
    "heel-slide": rep(
        { ...SUPINE, legs: [foot(46, { y: 8, end: 70 }), foot(44)] },
        { ...SUPINE, legs: [foot(80.6, { y: 7, end: 35 }), foot(44)] },
    ),
};
