export const FIGURE = {
    skin: "#C98B62",
    farSkin: "#AE734D",
    hair: "#3A3335",
    top: "#008080",
    leggings: "#34424E",
    farLeggings: "#1F2830",
    shoe: "#FFA500",
    farShoe: "#DB8A00",
    dumbbell: "#4062E8",
    farDumbbell: "#2C47B5",
};
export type FigureColours = Record<keyof typeof FIGURE, string>;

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

export const silhouette = (colour: string) =>
    Object.fromEntries(Object.keys(FIGURE).map((part) => [part, colour])) as FigureColours;
