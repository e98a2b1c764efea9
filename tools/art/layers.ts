import { FOOD_COLOURS } from "./colours";
import { IN_A_ROW, STREWN } from "./pieces";
import { place } from "./svg";

const ZONES = {
    all: { x: 0, y: 0, radius: 112 },
    inner: { x: 0, y: 0, radius: 80 },
    middle: { x: 0, y: 0, radius: 44 },
    left: { x: -62, y: 8, radius: 52 },
    right: { x: 62, y: -8, radius: 52 },
    top: { x: 0, y: -78, radius: 40 },
    bottom: { x: 0, y: 78, radius: 40 },
};

const GOLDEN_ANGLE = 137.508;
const ROW_TILT = 14;
const MOST_IN_A_RING = 6;

export function lookUp<T>(table: Record<string, T>, name: string): T {
    const found = table[name];
    if (found === undefined) throw new Error(`"${name}" is not one of: ${Object.keys(table).join(", ")}.`);
    return found;
}

/** A few pieces stand in a ring, and more spread evenly like the seeds of a sunflower. */
function strew(body: string, count: number, radius: number, turn: number): string {
    if (count === 1) return body;
    const inRing = count <= MOST_IN_A_RING;
    return Array.from({ length: count }, (_, i) => {
        const angle = turn + i * (inRing ? 360 / count : GOLDEN_ANGLE);
        const distance = radius * (inRing ? 0.5 + count * 0.045 : Math.sqrt((i + 0.5) / count));
        return place(
            place(body, distance, 0, inRing && radius === ZONES.all.radius ? -90 : i * 53),
            0,
            0,
            angle,
        );
    }).join("");
}

/** Draws layers from the bottom up. Each reads "<count> <colour> <piece> [zone]", as in "6 green leaf left". */
export function drawLayers(layers: string[]): string {
    return layers
        .map((layer, depth) => {
            const [amount, colourName = "", piece = "", zone = "all"] = layer.split(" ");
            const count = Number(amount);
            const colour = lookUp(FOOD_COLOURS, colourName);
            const { x, y, radius } = lookUp(ZONES, zone);
            if (!(piece in IN_A_ROW)) {
                return place(strew(lookUp(STREWN, piece)(colour), count, radius, 20 + depth * 83), x, y);
            }
            const { gap, draw } = lookUp(IN_A_ROW, piece);
            const row = Array.from({ length: count }, (_, i) =>
                place(draw(colour), (i - (count - 1) / 2) * gap, 0),
            );
            return place(row.join(""), x, y, ROW_TILT);
        })
        .join("");
}
