import { FIGURES, type FigureName } from "./drawing/figures";
import { CLIP_TINT, TINTS } from "./drawing/palette";
import { MAT_THICKNESS, picture, posterOf, type Size } from "./drawing/stage";
import { box, disc } from "./drawing/svg";
import { drawWoman } from "./drawing/woman";
import { exerciseNamed } from "./poses";

const WELCOME_SIZE: Size = { width: 1170, height: 1116 };
const FLOOR = 1036;
/** Pixels to the centimetre. */
const ZOOM = 4.45;

/** Each woman's place is in centimetres from the middle of the picture. */
const GROUP: [figure: FigureName, exercise: string, x: number][] = [
    ["full", "goblet-squat", -76],
    ["older", "tree-pose", -4],
    ["young", "biceps-curl", 76],
];

/** The picture on the app's first screen. */
export function drawWelcome(): string {
    const middle = WELCOME_SIZE.width / 2;
    const sun = disc([75, 75, 0], 225, TINTS.circuit.shade);
    const circle = disc([middle, 606, 0], 480, CLIP_TINT.shade);
    const women = GROUP.map(([figure, slug, x]) => {
        const exercise = exerciseNamed(slug);
        return `<g transform="translate(${x} 0)">${drawWoman(posterOf(exercise), exercise, FIGURES[figure])}</g>`;
    });
    const mat = box(-119, -MAT_THICKNESS, 119, 0, 2, CLIP_TINT.mat);
    const room = `<g transform="translate(${middle} ${FLOOR}) scale(${ZOOM} ${-ZOOM})">${women.join("")}${mat}</g>`;
    return picture(WELCOME_SIZE, CLIP_TINT, sun + circle + room);
}
