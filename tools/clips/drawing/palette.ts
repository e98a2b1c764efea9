/** A "far" colour is the darker one of the limb that is further from the viewer. */
export type FigureColours = Record<
    | "features"
    | "hair"
    | ("skin" | "farSkin")
    | ("top" | "farTop")
    | ("leggings" | "farLeggings")
    | ("shoe" | "farShoe")
    | ("dumbbell" | "farDumbbell"),
    string
>;

export interface Tint {
    ground: string;
    /** The ghost, the breathing halo and walls. */
    shade: string;
    /** The mat and the furniture. */
    mat: string;
}

export const TINTS = {
    strength: { ground: "#E6F2F2", shade: "#D2E7E7", mat: "#9CCBCB" },
    yoga: { ground: "#EEEBFA", shade: "#DFD9F4", mat: "#B9AEE3" },
    mobility: { ground: "#E4EFFB", shade: "#D0E2F6", mat: "#9FC0E8" },
    circuit: { ground: "#FFF1DC", shade: "#FCE2BB", mat: "#EDBF7C" },
} satisfies Record<string, Tint>;

export const CLIP_TINT = TINTS.strength;
