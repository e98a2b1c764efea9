import { FIGURES, type FigureName } from "./drawing/figures";
import { TINTS } from "./drawing/palette";
import { drawPoster, picture, type Frame, type Size } from "./drawing/stage";
import { disc } from "./drawing/svg";
import { exerciseNamed } from "./poses";

const COVER_SIZE: Size = { width: 960, height: 480 };

/** She keeps to the right half, and clear of the strips that a card wider than 2:1 cuts off. */
const FIGURE_FRAME: Frame = { x: 530, y: 56, width: 400, height: 372 };

type Cover = readonly [type: keyof typeof TINTS, exercise: string, figure: FigureName];

export const COVERS: Record<string, Cover> = {
    "strong-start": ["strength", "goblet-squat", "full"],
    "build-and-lift": ["strength", "romanian-deadlift", "young"],
    "stronger-still": ["strength", "split-squat", "strong"],
    "gentle-flow": ["yoga", "tree-pose", "older"],
    "steady-flow": ["yoga", "warrior-two", "full"],
    "power-flow": ["yoga", "side-angle", "young"],
    "loosen-up": ["mobility", "standing-side-bend", "full"],
    "move-freely": ["mobility", "low-lunge", "older"],
    "full-range": ["mobility", "half-split", "strong"],
    "first-rounds": ["circuit", "march-in-place", "older"],
    "pick-up-the-pace": ["circuit", "jumping-jack", "strong"],
    "all-out": ["circuit", "skater-hop", "young"],
    "after-a-birth": ["strength", "belly-breathing", "full"],
    "strong-bones": ["strength", "dumbbell-step-up", "older"],
    "strength-in-15": ["strength", "squat", "strong"],
    "easy-days": ["mobility", "standing-hip-stretch", "young"],
    "gym-foundations": ["strength", "deadlift", "young"],
    "gym-strength": ["strength", "barbell-press", "full"],
};

/** The left half stays empty for the title that the app draws. */
export function drawCover([type, slug, figure]: Cover): string {
    const tint = TINTS[type];
    const woman = drawPoster(FIGURE_FRAME, exerciseNamed(slug), FIGURES[figure], tint);
    return picture(COVER_SIZE, tint, disc([736, 268, 0], 244, tint.shade) + woman);
}
