import { liftableSession, type CalendarDay } from "@fitness/core/calendar/day";
import type { ScheduledSession } from "@fitness/core/contract/training";
import type { PlainDate } from "@fitness/core/time/dates";
import * as Haptics from "expo-haptics";
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import type { GridEvents } from "./use_grid_gestures";

const TURN_AFTER_MS = 700;

export interface GridProps {
    slots: readonly (CalendarDay | null)[];
    selected: PlainDate;
    /** False while her plan has lapsed. */
    canMove: boolean;
    onSelect(date: PlainDate): void;
    onTurn(months: number): void;
    /** Resolves to whether it moved. */
    onMove(session: ScheduledSession, date: PlainDate): Promise<boolean>;
}

/** What taps and gestures on the grid do. React renders when a session is lifted and put down, not between. */
export function useGridEvents(props: GridProps) {
    const [lifted, setLifted] = useState<ScheduledSession>();
    const latest = useRef(props);
    const inHand = useRef<ScheduledSession>(undefined);
    const turning = useRef<ReturnType<typeof setInterval>>(undefined);
    const gestureJustEnded = useRef(false);

    useLayoutEffect(() => {
        latest.current = props;
    });
    useEffect(() => () => clearInterval(turning.current), []);

    const events = useMemo<GridEvents & { pressed(date: PlainDate): void }>(() => {
        // A mouse sends a click straight after a drag or a swipe.
        function ignoreStrayClick() {
            gestureJustEnded.current = true;
            setTimeout(() => (gestureJustEnded.current = false));
        }

        return {
            pressed(date) {
                if (!gestureJustEnded.current) latest.current.onSelect(date);
            },
            // While a month is being drawn, her next tap can come ahead of that timer.
            touched: () => void (gestureJustEnded.current = false),
            held(slot, across) {
                const { slots, canMove, onSelect } = latest.current;
                const day = slots[slot];
                if (!day) return;
                inHand.current = canMove ? liftableSession(day, across) : undefined;
                if (!inHand.current) return onSelect(day.date);
                setLifted(inHand.current);
                void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
            },
            hovered: () => void Haptics.selectionAsync(),
            reachedSide(side) {
                clearInterval(turning.current);
                if (side !== 0)
                    turning.current = setInterval(() => latest.current.onTurn(side), TURN_AFTER_MS);
            },
            async released(slot) {
                clearInterval(turning.current);
                ignoreStrayClick();
                const session = inHand.current;
                inHand.current = undefined;
                if (!session) return;
                const { slots, onMove, onSelect } = latest.current;
                const date = slots[slot]?.date;
                if (!date || date === session.date) return onSelect(session.date);
                const moved = await onMove(session, date);
                if (!moved) onSelect(session.date);
                void Haptics.notificationAsync(
                    Haptics.NotificationFeedbackType[moved ? "Success" : "Warning"],
                );
            },
            settled: () => setLifted(inHand.current),
            swiped(months) {
                ignoreStrayClick();
                if (months !== 0) latest.current.onTurn(months);
            },
        };
    }, []);
    return { lifted, events };
}
