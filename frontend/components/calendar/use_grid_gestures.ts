import { useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withSequence, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CELL_HEIGHT, cornerOf, NO_SLOT, shareOfSlotAt, sideAt, slotAt, type Side } from "./grid_geometry";

const HOLD_MS = 300;
const SWIPE = { start: 16, distance: 60, velocity: 500, slide: 48 };
const SPRING = { duration: 320, dampingRatio: 0.75 };

/** What the UI thread needs to know of each slot. */
export type SlotRule = { liftable: boolean; takesDrop: boolean };

/** Each is called when something changes, never once a frame. They must keep their identity. */
export interface GridEvents {
    touched(): void;
    /** `across` is how far across the day her finger is, from 0 to 1. */
    held(slot: number, across: number): void;
    hovered(): void;
    reachedSide(side: Side): void;
    /** `slot` is NO_SLOT when she let go off the grid, or the system took the touch. */
    released(slot: number): void;
    /** The lifted session has come to rest. */
    settled(): void;
    swiped(months: Side): void;
}

/** Dragging a session and swiping the month. Both follow the finger on the UI thread, through shared values. */
export function useGridGestures(slotRules: SlotRule[], events: GridEvents) {
    const rules = useSharedValue(slotRules);
    const width = useSharedValue(0);
    const origin = useSharedValue(NO_SLOT);
    const target = useSharedValue(NO_SLOT);
    const side = useSharedValue<Side>(0);
    const x = useSharedValue(0);
    const y = useSharedValue(0);
    const lift = useSharedValue(0);
    const slide = useSharedValue(0);

    useEffect(() => rules.set(slotRules), [rules, slotRules]);

    const gesture = useMemo(() => {
        const { touched, held, hovered, reachedSide, released, settled, swiped } = events;

        const drag = Gesture.Pan()
            .withTestId("drag-session")
            .activateAfterLongPress(HOLD_MS)
            .maxPointers(1)
            .onStart((touch) => {
                const slot = slotAt(touch.x, touch.y, width.get());
                scheduleOnRN(held, slot, shareOfSlotAt(touch.x, width.get()));
                if (!rules.get()[slot]?.liftable) return;
                origin.set(slot);
                x.set(touch.x);
                y.set(touch.y);
                lift.set(withSpring(1, SPRING));
            })
            .onUpdate((touch) => {
                if (origin.get() === NO_SLOT) return;
                x.set(touch.x);
                y.set(touch.y);
                const slot = slotAt(touch.x, touch.y, width.get());
                const over = rules.get()[slot]?.takesDrop ? slot : NO_SLOT;
                if (over !== target.get() && over !== NO_SLOT) scheduleOnRN(hovered);
                target.set(over);
                const reached = sideAt(touch.x, width.get());
                if (reached !== side.get()) scheduleOnRN(reachedSide, reached);
                side.set(reached);
            })
            .onEnd((touch, letGo) => {
                const slot = letGo ? slotAt(touch.x, touch.y, width.get()) : NO_SLOT;
                scheduleOnRN(released, slot);
                if (origin.get() === NO_SLOT) return;
                const rest = cornerOf(rules.get()[slot]?.takesDrop ? slot : origin.get(), width.get());
                x.set(withSpring(rest.x + width.get() / 14, SPRING));
                y.set(withSpring(rest.y + CELL_HEIGHT / 2, SPRING));
                lift.set(
                    withTiming(0, { duration: SPRING.duration }, (finished) => {
                        if (finished) scheduleOnRN(settled);
                    }),
                );
                origin.set(NO_SLOT);
                target.set(NO_SLOT);
                side.set(0);
            });

        const swipe = Gesture.Pan()
            .withTestId("swipe-month")
            .activeOffsetX([-SWIPE.start, SWIPE.start])
            .failOffsetY([-SWIPE.start, SWIPE.start])
            .onBegin(() => scheduleOnRN(touched))
            .onUpdate(({ translationX }) => slide.set(translationX / 2))
            .onEnd(({ translationX, velocityX }, letGo) => {
                const flung = Math.abs(velocityX) > SWIPE.velocity && velocityX * translationX > 0;
                const turns = letGo && (Math.abs(translationX) > SWIPE.distance || flung);
                const months: Side = !turns ? 0 : translationX < 0 ? 1 : -1;
                scheduleOnRN(swiped, months);
                const from = turns ? months * SWIPE.slide : slide.get();
                slide.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0, { duration: 180 })));
            });

        return Gesture.Race(drag, swipe);
    }, [events, rules, width, origin, target, side, x, y, lift, slide]);

    return { gesture, motion: { width, target, side, x, y, lift, slide } };
}

export type GridMotion = ReturnType<typeof useGridGestures>["motion"];
