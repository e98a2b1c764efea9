import type { Mark } from "../exercise";
import { spineAngle, spinePoint, type Skeleton } from "../figure/skeleton";
import { direction, mix, move } from "../figure/vector";
import type { Layers } from "./layers";
import { disc, placed, stroke } from "./svg";

const COLOUR = "#FFA500";
const TRAVEL = 8;

/** Where each mark rests (a share of the way up the spine, and in front of it), and which way it goes from there. */
const PLACES: Record<Mark, { share: number; ahead: number; heading: number }> = {
    belly: { share: 0.42, ahead: 24, heading: 90 },
    "pelvic floor": { share: -0.04, ahead: 0, heading: 0 },
    "lower back": { share: 0.3, ahead: 28, heading: -90 },
};

export function drawMark(mark: Mark, { trunk, effort }: Skeleton): Layers {
    const { share, ahead, heading } = PLACES[mark];
    const rest = move(spinePoint(trunk, share), direction(spineAngle(trunk, share) + 90), ahead);
    const angle = trunk.lean + heading;
    const centre = move(rest, direction(angle), TRAVEL * effort);
    const glow = mix(6, 10.5, effort);
    const arrow = placed(centre, angle, stroke("M0-3.2V3.2M-2.8 .6L0 3.4L2.8 .6", 1.5, "#FFFFFF"));
    return {
        inFront: `<g opacity="0.3">${disc(centre, glow, COLOUR)}</g><g opacity="${mix(0.45, 1, effort).toFixed(2)}">${disc(centre, 6, COLOUR)}${arrow}</g>`,
        outline: [[centre, glow]],
    };
}
