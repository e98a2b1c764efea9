import type { Part } from "./figure/body";
import type { Keyframe } from "./figure/motion";
import type { Pose, View } from "./figure/pose";
import type { Point } from "./figure/vector";

export const SEAT_HEIGHT = 45;
export const STEP_HEIGHT = 24;

export type Furniture =
    /** `x` is the front edge of the seat; the back is on the side that `back` points to. */
    | { kind: "chair"; x: number; back: 1 | -1 }
    | { kind: "wall"; x: number; behind: 1 | -1 }
    | { kind: "backdrop" }
    | { kind: "step"; x: number };

/** How the dumbbells are seen: lengthwise, from their ends, or one held upright in both hands. */
export type Grip = "lengthwise" | "end-on" | "goblet";

/** Bands and a gym's equipment. What she holds follows her hands. */
export type Gear =
    | { kind: "barbell"; plateRadius: number }
    | { kind: "bench"; from: number; to: number; height: number }
    /** From the front it has an upright on each side of her. */
    | { kind: "rack"; x: number; hookHeight: number }
    /** `x` is the side of the tower that faces her. */
    | { kind: "cable machine"; x: number; pulley: Point; brace?: "feet" | "thighs" }
    | { kind: "band"; around: "hands" | "feet" | "back" };

/** Work that cannot be seen from outside, shown as a soft arrow that follows each pose's `effort`. */
export type Mark = "belly" | "pelvic floor" | "lower back";

export interface Staging {
    view?: View;
    furniture?: Furniture;
    dumbbells?: Grip;
    /** Only the near or right hand has a dumbbell. */
    oneDumbbell?: boolean;
    gear?: readonly Gear[];
    mark?: Mark;
    fists?: boolean;
    /** Marks the path of the near hand or foot. */
    trace?: Part;
    /** From the front, she looks to the right of the picture. */
    looksAside?: boolean;
}

export interface Exercise extends Staging {
    keyframes: readonly Keyframe[];
    /** The pose that stands for the exercise in stills. */
    poster: Pose;
    /** A pale silhouette that shows the other end of the movement. */
    ghost?: Pose;
}
