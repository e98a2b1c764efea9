import type { Bead } from "./svg";

/** A prop's drawing, split by where it lies against her body. */
export interface Layers {
    behind?: string;
    /** Over her trunk and legs, but under the hand that holds it. */
    held?: string;
    inFront?: string;
    /** Circles that must be in the picture. */
    outline: Bead[];
}
