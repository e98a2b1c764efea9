import { SEAT_HEIGHT, STEP_HEIGHT, type Furniture } from "../exercise";
import type { Point } from "../figure/vector";
import type { Tint } from "./palette";
import { box } from "./svg";

const SEAT_DEPTH = 45;
const CHAIR_HEIGHT = 88;
const STEP_DEPTH = 46;
const WALL_DEPTH = 16;
const WALL_HEIGHT = 400;

/** The points that must be in the picture. */
export function cornersOf(furniture: Furniture | undefined): Point[] {
    switch (furniture?.kind) {
        case "chair":
            return [
                [furniture.x, 0],
                [furniture.x + furniture.back * SEAT_DEPTH, CHAIR_HEIGHT],
            ];
        case "wall":
            return [[furniture.x + furniture.behind * WALL_DEPTH, 0]];
        case "step":
            return [[furniture.x + STEP_DEPTH, STEP_HEIGHT]];
        default:
            return [];
    }
}

export function drawFurniture(furniture: Furniture, { mat, shade }: Tint): string {
    switch (furniture.kind) {
        case "chair": {
            const { x, back } = furniture;
            const rear = x + back * SEAT_DEPTH;
            return (
                box(x, SEAT_HEIGHT - 5, rear, SEAT_HEIGHT, 2, mat) +
                box(x + back * 2, -2, x + back * 6, SEAT_HEIGHT - 1, 1, mat) +
                box(rear - back * 4, -2, rear, CHAIR_HEIGHT, 2, mat) +
                box(rear - back * 6, CHAIR_HEIGHT - 26, rear, CHAIR_HEIGHT, 3, mat)
            );
        }
        case "wall":
            return box(furniture.x, -4, furniture.x + furniture.behind * WALL_DEPTH, WALL_HEIGHT, 0, mat);
        case "backdrop":
            return box(-80, -1, 80, WALL_HEIGHT, 0, shade);
        case "step":
            return box(furniture.x, -3, furniture.x + STEP_DEPTH, STEP_HEIGHT, 3, mat);
    }
}
