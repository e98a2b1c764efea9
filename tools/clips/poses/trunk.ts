import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import {
    alternate,
    elbow,
    foot,
    free,
    hold,
    knee,
    otherSide,
    palm,
    pointed,
    rep,
    STRAIGHT,
} from "./notation";
import { ALL_FOURS, BEHIND_HEAD, FRONT, PLANK_FEET, plankAt, PRONE, SUPINE } from "./positions";

const TABLETOP: Pose = { ...SUPINE, arms: free(0), legs: free(0, 90, { end: 20 }) };
const DEAD_BUG: Pose = {
    ...TABLETOP,
    arms: [free(-82), free(0)],
    legs: [free(0, 90, { end: 20 }), free(82, 84, { end: 20 })],
};

const CURLED = { hip: [0, 11], lean: -76, curl: 38, nod: 10 } as const;

const SIDE_PLANK_ARM = elbow(58, { lower: -90, lowerOut: 65 });
const stackedFeet = (straight: boolean) =>
    [
        foot(66, { y: 14, end: 12, turn: 70, flare: 90 }),
        foot(-64, { y: 5, end: 168, turn: 80, flare: 90, straight }),
    ] as const;

export const TRUNK: Record<string, Exercise> = {
    superman: rep(PRONE, {
        hip: [0, 9],
        lean: 74,
        curl: -24,
        nod: 12,
        arms: free(72),
        legs: pointed(281, 283),
    }),
    plank: hold(
        { hip: [76, 19], lean: 75, arms: elbow(127), legs: { ...PLANK_FEET, straight: false } },
        { ...plankAt(83.3), arms: elbow(127) },
    ),
    "side-plank": hold(
        {
            hip: [-13, 16],
            lean: -58,
            curl: 25,
            arms: [free(115, 110), SIDE_PLANK_ARM],
            legs: stackedFeet(false),
        },
        { hip: [-13, 33], lean: -73, arms: [free(10), SIDE_PLANK_ARM], legs: stackedFeet(true) },
        FRONT,
    ),
    "dead-bug": alternate(TABLETOP, DEAD_BUG, otherSide(DEAD_BUG), 1.5),
    "bird-dog": rep(ALL_FOURS, {
        ...ALL_FOURS,
        arms: [free(84), palm(47, STRAIGHT)],
        legs: [knee(0), free(267, 267, { end: 200 })],
    }),
    crunch: rep(
        { ...CURLED, lean: -90, curl: 6, nod: 14, arms: BEHIND_HEAD, legs: SUPINE.legs },
        { ...CURLED, arms: BEHIND_HEAD, legs: SUPINE.legs },
    ),
    "leg-raise": rep({ ...SUPINE, legs: pointed(3) }, { ...SUPINE, legs: pointed(72) }),
    "hollow-hold": hold(TABLETOP, { ...CURLED, lean: -79, curl: 30, arms: free(-68), legs: pointed(73) }),
};
