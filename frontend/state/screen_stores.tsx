import { useNavigation } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { createStore } from "zustand/vanilla";
import { ScreenStoresContext, useAccount } from "./hooks";

/** Long enough for a slow phone to draw the screen in front. */
const COVERED_DELAY_MS = 1_000;

/**
 * Gives a screen its own copy of her data and the workout under way. The copy of a covered screen is
 * brought up to date a moment late, so that a tap waits only for the screen that she can see.
 */
export function ScreenStores({ children }: { children: ReactNode }) {
    const { member, player } = useAccount();
    const navigation = useNavigation();
    const [copies] = useState(() => ({
        member: createStore(member.getState),
        player: createStore(player.store.getState),
    }));

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        function catchUp() {
            clearTimeout(timer);
            timer = undefined;
            copies.member.setState(member.getState(), true);
            copies.player.setState(player.store.getState(), true);
        }
        function follow() {
            if (navigation.isFocused()) catchUp();
            else timer ??= setTimeout(catchUp, COVERED_DELAY_MS);
        }
        catchUp();
        const stops = [
            member.subscribe(follow),
            player.store.subscribe(follow),
            navigation.addListener("focus", catchUp),
        ];
        return () => {
            clearTimeout(timer);
            for (const stop of stops) stop();
        };
    }, [copies, member, player, navigation]);

    return <ScreenStoresContext value={copies}>{children}</ScreenStoresContext>;
}
