import { darker, FOOD_COLOURS, lighter } from "./colours";
import { around, box, circle, line, oval, place, shape } from "./svg";

type Serving = { food: string; glaze: string };
type Pouring = Serving & { liquid: string };

const { white } = FOOD_COLOURS;
const SHADOW = "rgba(58,51,53,0.12)";
const GLASS = "rgba(255,255,255,0.75)";
const IRON = "#4A4245";
const WOOD = "#EBCFA2";

/** Seen from above. */
export const TABLEWARE = {
    plate: ({ food, glaze }) =>
        circle(182, SHADOW, 6, 10) +
        circle(182, "#FFFFFF") +
        circle(172, lighter(glaze, 0.5)) +
        circle(168, "#FFFFFF") +
        circle(150, "#EEF1F0") +
        place(food, 0, 0, 0, 1.1),
    bowl: ({ food, glaze }) =>
        circle(176, SHADOW, 8, 12) +
        circle(176, glaze) +
        around(28, circle(3, lighter(glaze, 0.6), 165)) +
        circle(154, darker(glaze, 0.2)) +
        food,
    pan: ({ food }) =>
        circle(172, SHADOW, 8, 12) +
        line("M-120 100l-108 90", 34, IRON) +
        circle(172, IRON) +
        circle(156, darker(IRON, 0.3)) +
        food,
    dish: ({ food, glaze }) =>
        box(340, 270, 42, SHADOW, 8, 12) + box(396, 110, 26, darker(glaze)) + box(340, 270, 42, glaze) + food,
    board: ({ food }) =>
        box(370, 300, 40, SHADOW, 8, 12) +
        box(370, 300, 40, darker(WOOD, 0.08)) +
        box(346, 276, 30, WOOD) +
        food,
} satisfies Record<string, (serving: Serving) => string>;

/** Seen from the side, with the food as a small garnish on top. */
export const CUPS = {
    glass: ({ food, glaze, liquid }) =>
        oval(104, 16, SHADOW, 6, 172) +
        shape("M-100-132h200l-22 288q-2 18-20 18h-116q-18 0-20-18z", GLASS) +
        line("M14 60L52-176l46-16", 14, glaze) +
        shape("M-88-92h176l-19 238q-1 12-13 12h-112q-12 0-13-12z", liquid) +
        oval(88, 16, lighter(liquid), 0, -92) +
        line("M-62-50l13 170", 10, lighter(liquid)) +
        place(food, 0, -14, 0, 0.75),
    mug: ({ food, glaze, liquid }) =>
        oval(150, 20, SHADOW, 6, 152) +
        line("M104-20c96-16 96 116-6 104", 26, darker(glaze)) +
        shape("M-122-56h244v130q0 78-78 78h-88q-78 0-78-78z", glaze) +
        oval(122, 44, lighter(glaze, 0.6), 0, -56) +
        oval(108, 34, liquid, 0, -54) +
        `<g transform="translate(0 -54) scale(0.9 0.3)">${food}</g>` +
        [-46, 0, 46].map((x) => line(`M${x}-116q-18-18 0-36t0-36`, 9, white)).join(""),
    pot: ({ food, liquid }) =>
        oval(124, 18, SHADOW, 6, 150) +
        shape("M-128-104h256l-16 226q-2 30-32 30h-160q-30 0-32-30z", GLASS) +
        shape("M-114-56h228l-13 172q-2 22-24 22h-154q-22 0-24-22z", liquid) +
        oval(114, 24, lighter(liquid, 0.18), 0, -56) +
        line("M-86-10l8 110", 10, lighter(liquid)) +
        `<g transform="translate(0 -66) scale(1 0.55)">${food}</g>`,
    ramekin: ({ food, glaze, liquid }) =>
        oval(150, 18, SHADOW, 6, 142) +
        box(244, 130, 34, lighter(liquid, 0.4), 0, -30) +
        oval(128, 42, liquid, 0, -84) +
        `<g transform="translate(0 -86) scale(1 0.4)">${food}</g>` +
        box(264, 140, 24, glaze, 0, 72) +
        box(284, 26, 13, darker(glaze), 0, 4) +
        [-96, -64, -32, 0, 32, 64, 96].map((x) => line(`M${x} 38v80`, 7, lighter(glaze, 0.25))).join(""),
} satisfies Record<string, (pouring: Pouring) => string>;
