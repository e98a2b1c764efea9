import type { Skeleton } from "../figure/skeleton";
import { between, clamp, direction, mix, move, type Vector } from "../figure/vector";
import type { Figure } from "./figures";
import type { FigureColours } from "./palette";
import { disc, path, placed, stroke, taper, type Bead } from "./svg";

/** Outlines around the head's centre, with y toward her crown. `behind` goes under her face and neck. */
interface Haircut {
    over: string;
    behind?: string;
}

const TIED_BACK =
    "M9.2 4.6C7.6 12.6-6 13.6-9.8 4.6C-11.6-1-8.4-6.6-4.4-7.6C-3.4-4-2.6-1.6 0-.8C1.6 3 5 4.8 9.2 4.6Z";
const CENTRE_PARTING = "M-8.4-1C-13 15.2 13 15.2 8.4-1C7.6 3 4 5.4 0 7C-4 5.4-7.6 3-8.4-1Z";

const HAIRCUTS: Record<Figure["hair"], Record<"profile" | "fullFace", Haircut>> = {
    ponytail: {
        profile: { over: TIED_BACK },
        fullFace: { over: "M-8.4-1.4C-13.4 15.4 13.4 15.4 8.4-1.4C7.8 2.6 5.6 5 3 6.6C0 4.2-6.4 4-8.4-1.4Z" },
    },
    bun: { profile: { over: TIED_BACK }, fullFace: { over: CENTRE_PARTING } },
    puff: {
        profile: {
            over: "M8 6.6C5 12.8-6 13.2-9.8 4.6C-11.6-1-8.4-6.2-4.4-7C-3.4-4-2.6-1.6 0-.8C1 3.4 3.6 6.2 8 6.6Z",
        },
        fullFace: { over: "M-8.5-.6C-12.6 15 12.6 15 8.5-.6C7.4 9.2-7.4 9.2-8.5-.6Z" },
    },
    bob: {
        profile: {
            over: "M9.8 4.4C9 13.4-6.4 14.6-10.4 5C-12.2 0-11.6-6-9-9C-6-10.6-1.6-10 1.2-8C-.4-5 0-1.4 2.2 1.6C3.6 3.8 6.6 5 9.8 4.4Z",
        },
        fullFace: {
            over: "M-7.4-7C-12-6-12.4 12.4 0 12.4C12.4 12.4 12 -6 7.4-7C8.4-2 7 3.6 3.4 6.8C1 4.4-3.4 3.4-7 2C-7.8-1-7.8-4-7.4-7Z",
            behind: "M-10 4C-11.6-2-11.8-7-9-9.6C-5-11 5-11 9-9.6C11.8-7 11.6-2 10 4Z",
        },
    },
};

/** Hangs with gravity: down her back, past her crown when she folds, and along the floor when it gets there. */
function ponytailBeads({ head, headAngle }: Skeleton, profile: boolean): Bead[] {
    const faceUp = Math.max(0, -direction(headAngle)[0]);
    const faceDown = Math.max(0, direction(headAngle)[0]);
    const upsideDown = clamp((headAngle - 105) / 50, 0, 1);
    const outward = headAngle - (profile ? 58 - 30 * faceUp : 50);
    const tie = move(head, direction(outward), profile ? 10.5 : 7.5);
    const crest = move(tie, direction(outward - 15 - 35 * faceDown * (1 - upsideDown)), 6);
    const drape = profile ? faceDown ** 2 * (1 - upsideDown) : 0;
    const drift = mix(-1, 1, upsideDown);
    const bend = move(crest, [drift * (3 + 5 * drape), 1 + drape, 0]);
    const tail = move(crest, [drift * (2.5 + 14 * drape), -20 + 9 * drape, 0]);
    return Array.from({ length: 17 }, (_, index) => {
        const share = index / 16;
        const [x, y] = between(between(tie, bend, share), between(bend, tail, share), share);
        const radius = 2.2 * (1 - share) + 2.7 * Math.sin(Math.PI * share) + 0.3;
        return [[x + (drift * Math.max(0, radius - y)) / 2.5, Math.max(radius, y), 0], radius];
    });
}

/** A ball of hair high on her head, where the floor pushes it aside when she lies down. */
function knotBead({ head, headAngle }: Skeleton, profile: boolean, radius: number): Bead {
    const [x, y] = move(head, direction(headAngle - (profile ? 42 : 0)), (profile ? 10 : 8.6) + radius / 2);
    return [[x, Math.max(y, radius), 0], radius];
}

/** The hair that is tied up, and so stands clear of her head. */
export function tiedHairBeads(skeleton: Skeleton, profile: boolean, hair: Figure["hair"]): Bead[] {
    switch (hair) {
        case "ponytail":
            return ponytailBeads(skeleton, profile);
        case "bun":
            return [knotBead(skeleton, profile, 4.8)];
        case "puff": {
            const [centre] = knotBead(skeleton, profile, 9);
            const curl = (index: number): Bead => [
                move(centre, direction(skeleton.headAngle + index * 36), 6.1),
                2.9,
            ];
            return [[centre, 6], ...Array.from({ length: 10 }, (_, index) => curl(index))];
        }
        case "bob":
            return [];
    }
}

const at = (x: number, y: number): Vector => [x, y, 0];

const profileFace = ({ skin, features }: FigureColours) =>
    path(
        "M-7 4C-5 11 8 11 9.2 3L9.3 .8L10.9-2.5Q11.1-3.4 9.6-3.9C9.5-8 8.6-11 5.4-11C0-10.6-7-6-7 4Z",
        skin,
    ) +
    disc(at(6.3, 0.2), 0.8, features) +
    stroke("M5 2.3Q6.4 3 7.7 2.4M6.5-5.7Q7.6-6.7 9-6.5", 0.5, features);

const fullFace = ({ skin, farSkin, features }: FigureColours) =>
    disc(at(-8.3, -1.6), 1.6, skin) +
    disc(at(8.3, -1.6), 1.6, skin) +
    path("M-8.4 2C-8.4 12 8.4 12 8.4 2C8.4-6 4.8-10.8 0-10.8C-4.8-10.8-8.4-6-8.4 2Z", skin) +
    disc(at(-3.3, -0.6), 0.8, features) +
    disc(at(3.3, -0.6), 0.8, features) +
    stroke("M-.8-3.8Q0-4.4 .8-3.8", 0.6, farSkin) +
    stroke("M-4.8 1.4Q-3.4 2.2-2 1.7M4.8 1.4Q3.4 2.2 2 1.7M-2.1-6.2Q0-7.8 2.1-6.2", 0.5, features);

/** The two layers of her head, between which her neck goes. */
export function drawHead(skeleton: Skeleton, profile: boolean, { hair, colours }: Figure) {
    const { over, behind } = HAIRCUTS[hair][profile ? "profile" : "fullFace"];
    const onHead = (content: string) => placed(skeleton.head, skeleton.headAngle, content);
    const face = (profile ? profileFace : fullFace)(colours);
    const ear = profile && hair !== "bob" ? disc(at(-0.9, -2), 1.8, colours.skin) : "";
    const band = profile ? "M-.4 11.2Q-6.6 9-10.2 2.6" : "M-6 9.4Q0 13 6 9.4";
    const tied = tiedHairBeads(skeleton, profile, hair);
    const curls = () => tied.map((bead) => disc(...bead, colours.hair)).join("");
    return {
        back: behind ? onHead(path(behind, colours.hair)) : "",
        front:
            (hair === "puff" ? curls() : taper(tied, colours.hair)) +
            onHead(
                face +
                    path(over, colours.hair) +
                    ear +
                    (hair === "puff" ? stroke(band, 1.7, colours.top) : ""),
            ),
    };
}
