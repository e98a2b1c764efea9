import { darker, FOOD_COLOURS, lighter } from "./colours";
import { around, box, circle, line, oval, place, shape } from "./svg";

type Draw = (colour: string) => string;

const { white, cream, golden, brown, black, lime, red } = FOOD_COLOURS;

const blob = (r: number, fill: string) =>
    circle(r * 0.85, fill) + around(9, circle(r * 0.36, fill, r * 0.64));

/** Flat colour on a darker edge, so that a piece shows against food of its own colour. */
const edged = (draw: Draw, colour: string) => place(draw(darker(colour)), 1.5, 3) + draw(colour);

/** Food that is strewn about, each piece turned a different way. */
export const STREWN = {
    sauce: (c) => circle(142, darker(c, 0.08)) + circle(134, c),
    layer: (c) => box(296, 226, 26, darker(c)) + box(278, 208, 20, c),
    heap: (c) => edged((fill) => blob(118, fill), c),
    mound: (c) => edged((fill) => blob(66, fill), c),
    dollop: (c) => edged((fill) => blob(30, fill), c) + line("M-12 4a12 12 0 1 1 14 8", 3, darker(c, 0.1)),
    swirl: (c) => line("M0 0a14 14 0 0 1 28 0a34 34 0 0 1-68 0a54 54 0 0 1 108 0a76 76 0 0 1-120 60", 8, c),
    nest: (c) =>
        circle(104, darker(c, 0.2)) +
        [66, 40, 14]
            .map((r) =>
                around(
                    r > 20 ? 11 : 4,
                    line(`M${r} -46a46 46 0 0 1 0 92`, 12, darker(c)) +
                        line(`M${r} -46a46 46 0 0 1 0 92`, 8, c),
                ),
            )
            .join(""),
    fleck: (c) => oval(4.5, 2.8, c),
    grain: (c) => edged((fill) => oval(8, 3.8, fill), c),
    bead: (c) => edged((fill) => circle(9.5, fill), c) + circle(2.5, lighter(c), -3, -3),
    berry: (c) => edged((fill) => circle(16, fill), c) + circle(4, lighter(c), -5, -6),
    bean: (c) => edged((fill) => line("M-7 2q7-7 14 0", 13, fill), c),
    dice: (c) => edged((fill) => box(17, 17, 4, fill), c),
    chunk: (c) => edged((fill) => box(40, 34, 10, fill), c) + line("M-11-8h12", 4, lighter(c)),
    strip: (c) => edged((fill) => line("M-27 3q27-10 54 0", 11, fill), c),
    slice: (c) => circle(25, darker(c, 0.1)) + circle(21, lighter(c, 0.5)) + around(5, oval(3.5, 2, c, 9)),
    wedge: (c) =>
        edged((fill) => shape("M-36-6a37 37 0 0 0 72 0z", fill), c) +
        shape("M-28-6a30 34 0 0 0 56 0z", lighter(c)),
    leaf: (c) => shape("M-23 0q20-26 46 0q-26 26-46 0", c) + line("M-16 0h28", 2, lighter(c)),
    floret: (c) => line("M0 0v26", 12, lime) + edged((fill) => blob(22, fill), c),
    puff: (c) => edged((fill) => around(4, circle(11, fill, 9)), c) + circle(4, golden),
    mushroom: (c) => box(13, 24, 4, cream, 0, 8) + shape("M-21 4a21 21 0 0 1 42 0z", c),
    prawn: (c) =>
        edged((fill) => line("M16-12a19 19 0 1 0-4 28", 16, fill), c) + shape("M10 16l18-12v20z", red),
    shell: (c) => oval(31, 18, c) + oval(17, 9, FOOD_COLOURS.orange),
    egg: (c) => edged((fill) => oval(46, 40, fill), white) + circle(19, c, 3) + circle(5, lighter(c), -3, -6),
    ball: (c) => edged((fill) => circle(33, fill), c) + line("M-20-8a22 22 0 0 1 14-14", 5, lighter(c, 0.25)),
    scoop: (c) =>
        edged((fill) => blob(74, fill), c) +
        circle(58, lighter(c, 0.15)) +
        line("M-38-10a40 40 0 0 1 28-28", 7, lighter(c, 0.5)),
    round: (c) => circle(53, darker(c)) + circle(46, c) + around(5, circle(3, darker(c), 24)),
    ring: (c) => circle(53, red) + circle(49, cream) + blob(38, c) + circle(12, white),
    disc: (c) => edged((fill) => circle(124, fill), c) + around(13, oval(5, 9, darker(c), 108)),
    square: (c) => edged((fill) => box(74, 74, 9, fill), c) + box(56, 56, 6, lighter(c, 0.1)),
    triangle: (c) =>
        edged((fill) => shape("M-44 34L0-50L44 34q-44 18-88 0", fill), c) +
        around(3, circle(4, darker(c), 14, 4)),
    dumpling: (c) =>
        edged((fill) => shape("M-48 14a48 46 0 0 1 96 0q-48 22-96 0", fill), c) +
        line("M-26-20l7 15M0-29v18M26-20l-7 15M-36 15q36 12 72 0", 4, golden),
    maki: (c) => circle(40, black) + circle(34, white) + circle(14, c),
    pear: (c) =>
        line("M0-56l6-18", 6, brown) +
        edged((fill) => circle(46, fill, 0, 22) + oval(25, 40, fill, 0, -22), c),
    half: (c) => circle(54, darker(c, 0.18)) + circle(48, c) + blob(21, brown),
} satisfies Record<string, Draw>;

/** Food that is laid side by side, each piece this far from the next. */
export const IN_A_ROW = {
    toast: { gap: 124, draw: (c) => box(112, 176, 30, brown) + box(94, 158, 22, c) },
    jacket: { gap: 124, draw: (c) => oval(58, 104, "#9C4A3C") + oval(44, 86, c) },
    fillet: {
        gap: 92,
        draw: (c) =>
            edged((fill) => box(80, 164, 22, fill), c) +
            [-44, -12, 20, 52].map((y) => line(`M-26 ${y}q26-22 52 0`, 4, darker(c))).join(""),
    },
    roll: {
        gap: 78,
        draw: (c) =>
            edged((fill) => box(66, 190, 26, fill), c) +
            line("M-30 40l60-44", 3, darker(c)) +
            oval(27, 17, lime, 0, -74) +
            circle(9, FOOD_COLOURS.salmon, -9, -74) +
            circle(7, white, 10, -76),
    },
    skewer: {
        gap: 58,
        draw: (c) =>
            line("M0-128V128", 5, "#9AA3A6") +
            [-66, -22, 22, 66]
                .map(
                    (y) =>
                        edged((fill) => box(44, 46, 16, fill, 0, y), c) +
                        line(`M-11 ${y + 5}l22-10`, 4, darker(c, 0.4)),
                )
                .join(""),
    },
    fold: {
        gap: 86,
        draw: (c) =>
            [-72, -36, 0, 36, 72].map((y, i) => circle(19, i % 2 ? white : lime, -30, y)).join("") +
            edged((fill) => shape("M-28-104a70 104 0 0 1 0 208z", fill), c) +
            [-44, 4, 46].map((y) => oval(6, 4, darker(c), 2, y)).join(""),
    },
} satisfies Record<string, { gap: number; draw: Draw }>;
