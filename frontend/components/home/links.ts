import { router, useNavigation } from "expo-router";
import type { CalendarPlace } from "@/components/calendar/use_calendar_place";

/** The Progress hub goes beneath the screen, for Back to land on. */
export function openProgress(screen: "activity" | "points" | "achievements"): void {
    router.navigate(`/progress/${screen}`, { withAnchor: true });
}

/** Goes back to the Train tab's own calendar. A link would stack a second one on whatever she left open there. */
export function useOpenCalendar(): (place: CalendarPlace) => void {
    const { navigate } = useNavigation<{ navigate(tab: string, nested: object): void }>();
    return (params) => navigate("train", { screen: "index", params, pop: true });
}
