import type { RecipeFixture } from "../nutrition/recipe_files";
import { FOOD_COLOURS, lighter } from "./colours";
import { drawLayers, lookUp } from "./layers";
import { circle, emoji, picture, place } from "./svg";
import { CUPS, TABLEWARE } from "./vessels";

export type RecipeArt = {
    /** A key of TABLEWARE, or of CUPS when `liquid` names the colour that fills it. */
    vessel: string;
    liquid?: string;
    layers: string[];
    /** Up to three Fluent Emoji of what goes in or with the dish. */
    icons: string[];
};

const TINTS: Record<RecipeFixture["dishType"], { ground: string; glaze: string }> = {
    breakfast: { ground: "#FDE9BE", glaze: "#2A9494" },
    lunch: { ground: "#DDEECF", glaze: "#3F7FA6" },
    dinner: { ground: "#CDE7E5", glaze: "#1F6F78" },
    snack: { ground: "#FCDDC9", glaze: "#3E8E7E" },
    dessert: { ground: "#F8DAE2", glaze: "#8565A8" },
    drink: { ground: "#D3E2F7", glaze: "#1F8A8A" },
};

// Near enough to the middle to survive a square crop.
const ICON_SPOTS = [
    { x: -172, y: -152, degrees: -12, size: 124 },
    { x: 176, y: 152, degrees: 10, size: 116 },
    { x: 186, y: -166, degrees: 14, size: 88 },
];

export function recipePicture(dishType: RecipeFixture["dishType"], art: RecipeArt): Buffer {
    const { ground, glaze } = TINTS[dishType];
    const food = drawLayers(art.layers);
    const dish = art.liquid
        ? lookUp(CUPS, art.vessel)({ food, glaze, liquid: lookUp(FOOD_COLOURS, art.liquid) })
        : lookUp(TABLEWARE, art.vessel)({ food, glaze });
    const ingredients = ICON_SPOTS.map(({ x, y, degrees, size }, i) => {
        const name = art.icons[i];
        return name ? place(emoji(name, size), x, y, degrees) : "";
    });
    return picture(640, 480, ground, circle(226, lighter(ground, 0.4)) + dish + ingredients.join(""));
}
