import { TINTS } from "./drawing/palette";
import { boundsOf, drawExercise, inRoom, picture, posterOf, type Size } from "./drawing/stage";
import { disc } from "./drawing/svg";
import { exerciseNamed } from "./poses";

const COVER_SIZE: Size = { width: 960, height: 480 };

type Cover = readonly [type: keyof typeof TINTS, exercise: string];

export const COVERS: Record<string, Cover> = {
    "strong-start": ["strength", "squat"],
    "build-and-lift": ["strength", "romanian-deadlift"],
    "stronger-still": ["strength", "thruster"],
    "gentle-flow": ["yoga", "tree-pose"],
    "steady-flow": ["yoga", "warrior-two"],
    "power-flow": ["yoga", "warrior-three"],
    "loosen-up": ["mobility", "standing-side-bend"],
    "move-freely": ["mobility", "low-lunge"],
    "full-range": ["mobility", "deep-squat-hold"],
    "first-rounds": ["circuit", "march-in-place"],
    "pick-up-the-pace": ["circuit", "jumping-jack"],
    "all-out": ["circuit", "mountain-climber"],
};

export function drawCover([type, slug]: Cover): string {
    const tint = TINTS[type];
    const exercise = { ...exerciseNamed(slug), ghost: undefined };
    const skeleton = posterOf(exercise);
    const circles =
        disc([480, 240, 0], 218, tint.shade) +
        disc([40, 470, 0], 130, tint.shade) +
        disc([905, 40, 0], 100, tint.shade);
    const woman = inRoom(COVER_SIZE, boundsOf([skeleton]), tint, drawExercise(exercise, skeleton, 0, tint));
    return picture(COVER_SIZE, tint, circles + woman);
}
