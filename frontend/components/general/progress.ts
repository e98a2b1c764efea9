/** Holds a share between 0 and 1. Nothing out of nothing counts as 0. */
export function clampShare(share: number): number {
    return Math.min(1, Math.max(0, share || 0));
}

export function progressRole(label: string, share: number) {
    return {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.floor(share * 100),
    } as const;
}
