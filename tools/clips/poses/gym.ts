import type { Exercise, Gear, Staging } from "../exercise";
import type { Pose } from "../figure/pose";
import { foot, free, grip, loop, reach, rep, to, touch, via } from "./notation";
import { FACING, facingFoot, FRONT, STANDING } from "./positions";
import { BENT_OVER } from "./upper_body";

const using = (...gear: Gear[]): Staging => ({ gear, fists: true });

/** Full-size plates hold the bar at the right height off the floor. Small ones hide less of her. */
const FULL_BARBELL: Gear = { kind: "barbell", plateRadius: 22.5 };
const BARBELL: Gear = { kind: "barbell", plateRadius: 15 };

const BENCH_HEIGHT = 40;
const bench = (from: number, to: number, height = BENCH_HEIGHT): Gear => ({
    kind: "bench",
    from,
    to,
    height,
});

const BAR_ON_BACK = touch(-8, -3, { z: 15, flare: 180, end: 0 });

const BAR_ON_FLOOR: Pose = { hip: [-32, 59], lean: 64, nod: -10, arms: free(183), legs: foot(0) };
const BAR_AT_KNEES: Pose = { ...BAR_ON_FLOOR, hip: [-27, 76], lean: 54, arms: free(184) };
const LOCKED_OUT: Pose = { ...STANDING, arms: free(171) };

const ON_BENCH = { hip: [0, 50], lean: -92, shoulders: [-47, 48.8], nod: 8, legs: foot(36) } as const;
const AT_LOW_PULLEY = { hip: [0, 39], legs: foot(72, { y: 24, end: 20 }) } as const;
const UNDER_PULLEY = { hip: [0, 48], legs: foot(40) } as const;
const AT_HIGH_PULLEY = { hip: [-4, 87], lean: 10, legs: foot(0) } as const;

export const GYM: Record<string, Exercise> = {
    "barbell-squat": rep(
        { ...STANDING, hip: [3, 89], lean: 7, nod: -3, arms: BAR_ON_BACK },
        { hip: [-22, 46], lean: 42, nod: -20, arms: BAR_ON_BACK, legs: foot(0) },
        using({ kind: "rack", x: 58, hookHeight: 126 }, BARBELL),
    ),
    deadlift: {
        ...loop(
            BAR_ON_FLOOR,
            [
                to(BAR_ON_FLOOR, 0.6, 0.4),
                via(BAR_AT_KNEES, 0.6),
                to(LOCKED_OUT, 0.7, 0.4),
                via(BAR_AT_KNEES, 0.8),
            ],
            using(FULL_BARBELL),
        ),
        ghost: LOCKED_OUT,
    },
    "hip-thrust": rep(
        {
            hip: [-11, 21],
            lean: -49,
            shoulders: [-46, 52],
            nod: 14,
            arms: reach(-7, 34, { z: 10, flare: 60, end: 125 }),
            legs: foot(41),
        },
        {
            hip: [0, 49],
            lean: -90,
            shoulders: [-47, 49],
            nod: 32,
            arms: reach(-5, 59, { z: 10, flare: 60, end: 80 }),
            legs: foot(41),
        },
        using(bench(-80, -44), FULL_BARBELL),
    ),
    "bench-press": rep(
        { ...ON_BENCH, arms: grip(-33, 59, { z: 14, flare: 15 }) },
        { ...ON_BENCH, arms: grip(-45, 99.5, { z: 10, flare: 85 }) },
        using({ kind: "rack", x: -76, hookHeight: 94 }, bench(-84, 14), BARBELL),
    ),
    "barbell-press": rep(
        { ...FACING, arms: grip(27, 131, { z: 12 }), legs: facingFoot(14) },
        { ...FACING, arms: grip(27, 185, { flare: 80 }), legs: facingFoot(14) },
        { ...FRONT, ...using({ kind: "rack", x: 52, hookHeight: 122 }, BARBELL) },
    ),
    "barbell-row": rep(
        { ...BENT_OVER, lean: 54, arms: grip(16, 56, { end: 182 }) },
        { ...BENT_OVER, lean: 54, arms: grip(2, 91, { end: 150 }) },
        using(BARBELL),
    ),
    "cable-row": rep(
        { ...AT_LOW_PULLEY, lean: 8, arms: grip(52, 62, { end: 108 }) },
        { ...AT_LOW_PULLEY, lean: -3, arms: grip(8, 57, { end: 95 }) },
        using(bench(-20, 36, 30), { kind: "cable machine", x: 104, pulley: [99, 56], brace: "feet" }),
    ),
    "lat-pulldown": rep(
        { ...UNDER_PULLEY, lean: -5, nod: -4, arms: grip(9, 143, { z: 12, end: 8, flare: 30 }) },
        { ...UNDER_PULLEY, lean: -13, curl: -10, arms: grip(4, 90, { z: 17, end: 25 }) },
        using(bench(-16, 24), { kind: "cable machine", x: 68, pulley: [16, 172], brace: "thighs" }),
    ),
    "cable-pushdown": rep(
        { ...AT_HIGH_PULLEY, arms: free(180, 82) },
        { ...AT_HIGH_PULLEY, arms: free(174, 166) },
        using({ kind: "cable machine", x: 62, pulley: [44, 184] }),
    ),
};
