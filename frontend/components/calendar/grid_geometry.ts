export const CELL_HEIGHT = 50;
export const NO_SLOT = -1;

/** How far the zone that turns the month reaches into the grid. The rest of it is the screen's margin. */
export const EDGE_WIDTH = 10;

export type Side = -1 | 0 | 1;

export function sideAt(x: number, width: number): Side {
    "worklet";
    return x < EDGE_WIDTH ? -1 : x > width - EDGE_WIDTH ? 1 : 0;
}

/** A slot past the month's last week is simply one that holds no day. */
export function slotAt(x: number, y: number, width: number): number {
    "worklet";
    if (x < 0 || x >= width || y < 0) return NO_SLOT;
    return Math.floor(y / CELL_HEIGHT) * 7 + Math.floor((x / width) * 7);
}

/** How far across its day a point is, from 0 to 1. */
export function shareOfSlotAt(x: number, width: number): number {
    "worklet";
    return ((x / width) * 7) % 1;
}

export function cornerOf(slot: number, width: number): { x: number; y: number } {
    "worklet";
    return { x: ((slot % 7) * width) / 7, y: Math.floor(slot / 7) * CELL_HEIGHT };
}
