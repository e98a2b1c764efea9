import type { FigureColours } from "./palette";

/** Centimetres of flesh added to the slim outline that the poses are written for. */
export type Build = Record<"hips" | "waist" | "bust" | "shoulders" | "thigh" | "calf" | "arm", number>;

const SLIM: Build = { hips: 0, waist: 0, bust: 0, shoulders: 0, thigh: 0, calf: 0, arm: 0 };

export interface Figure {
    build: Build;
    hair: "ponytail" | "puff" | "bob" | "bun";
    sleeves: boolean;
    /** How far down the shin her leggings reach, as a share of it. */
    hem: number;
    colours: FigureColours;
}

const DUMBBELLS = { dumbbell: "#4062E8", farDumbbell: "#2C47B5" };

// prettier-ignore
export const FIGURES = {
    young: {
        build: SLIM,
        hair: "ponytail", sleeves: false, hem: 0.88,
        colours: {
            skin: "#C98B62", farSkin: "#AE734D", features: "#4A2C20", hair: "#3A3335",
            top: "#008080", farTop: "#006464", leggings: "#34424E", farLeggings: "#1F2830",
            shoe: "#FFA500", farShoe: "#DB8A00", ...DUMBBELLS,
        },
    },
    full: {
        build: { hips: 4.6, waist: 5, bust: 4.2, shoulders: 1.4, thigh: 3.4, calf: 1.5, arm: 1.5 },
        hair: "puff", sleeves: false, hem: 0.88,
        colours: {
            skin: "#8A5536", farSkin: "#6C3F26", features: "#24130C", hair: "#1F1A1C",
            top: "#FFA500", farTop: "#DB8A00", leggings: "#34424E", farLeggings: "#1F2830",
            shoe: "#008080", farShoe: "#006464", ...DUMBBELLS,
        },
    },
    older: {
        build: { hips: 1.4, waist: 3, bust: 1.4, shoulders: 0.4, thigh: 0.8, calf: 0.5, arm: 0.3 },
        hair: "bob", sleeves: true, hem: 0.9,
        colours: {
            skin: "#F0C3A4", farSkin: "#D6A281", features: "#6B4A3E", hair: "#A3A3AB",
            top: "#7660C8", farTop: "#5B47A8", leggings: "#414A5E", farLeggings: "#2A3142",
            shoe: "#FFA500", farShoe: "#DB8A00", ...DUMBBELLS,
        },
    },
    strong: {
        build: { hips: 1.6, waist: 1.2, bust: 0.8, shoulders: 1.5, thigh: 2, calf: 1.1, arm: 1.1 },
        hair: "bun", sleeves: false, hem: 0.42,
        colours: {
            skin: "#E3AE7E", farSkin: "#C58F60", features: "#4A2C20", hair: "#6B3320",
            top: "#E0564A", farTop: "#BC4036", leggings: "#1F4B5A", farLeggings: "#14333E",
            shoe: "#008080", farShoe: "#006464", ...DUMBBELLS,
        },
    },
} satisfies Record<string, Figure>;

export type FigureName = keyof typeof FIGURES;

/** The same woman in one flat colour. */
export function silhouette(figure: Figure, colour: string): Figure {
    const colours = Object.fromEntries(Object.keys(figure.colours).map((part) => [part, colour]));
    return { ...figure, colours: colours as FigureColours };
}
