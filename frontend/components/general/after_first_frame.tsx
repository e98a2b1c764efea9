import { useEffect, useState, type ReactNode } from "react";

/** Mounts its children once the screen beside it has been drawn, so that their work does not hold it up. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
    const [isDrawn, setDrawn] = useState(false);
    useEffect(() => {
        // The callback comes just before the frame, and the timer just after it.
        const frame = requestAnimationFrame(() => setTimeout(() => setDrawn(true)));
        return () => cancelAnimationFrame(frame);
    }, []);
    return isDrawn && children;
}
