import { FIGURE, TINTS } from "./drawing/palette";
import { boundsOf, drawScenery, inRoom, picture, posterOf, type Size } from "./drawing/stage";
import { disc } from "./drawing/svg";
import { drawWoman } from "./drawing/woman";
import { solve } from "./figure/skeleton";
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
    const exercise = exerciseNamed(slug);
    const skeleton = posterOf(exercise);
    const circles =
        disc([480, 240, 0], 218, tint.shade) +
        disc([40, 470, 0], 130, tint.shade) +
        disc([905, 40, 0], 100, tint.shade);
    const ghost = drawScenery(exercise, { ...tint, shade: tint.ground });
    const poses = exercise.ghost ? [skeleton, solve(skeleton.view, exercise.ghost)] : [skeleton];
    const woman = inRoom(COVER_SIZE, boundsOf(poses), tint, ghost + drawWoman(skeleton, exercise, FIGURE));
    return picture(COVER_SIZE, tint, circles + woman);
}
