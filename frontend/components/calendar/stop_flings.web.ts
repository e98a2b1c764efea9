import type { RefCallback } from "react";

/**
 * Chromium takes a fast swipe for a fling even where nothing scrolls, and spends her next tap on stopping it.
 * Cancelling the moves of a sideways touch keeps the fling from starting.
 */
export const stopFlings: RefCallback<HTMLElement> = (grid) => {
    let start: Touch | undefined;
    let sideways: boolean | undefined;

    function began({ touches }: TouchEvent) {
        [start, sideways] = [touches[0], undefined];
    }
    function moved(event: TouchEvent) {
        const touch = event.touches[0];
        if (!start || !touch) return;
        sideways ??= Math.abs(touch.clientX - start.clientX) > Math.abs(touch.clientY - start.clientY);
        if (sideways && event.cancelable) event.preventDefault();
    }

    const listening = new AbortController();
    grid?.addEventListener("touchstart", began, { passive: true, signal: listening.signal });
    grid?.addEventListener("touchmove", moved, { passive: false, signal: listening.signal });
    return () => listening.abort();
};
