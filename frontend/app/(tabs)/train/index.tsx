import { linkedDate } from "@fitness/core/calendar/month";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { CalendarView, type CalendarPlace } from "@/components/calendar/calendar_view";
import { Screen } from "@/components/general/screen";

export default function Calendar() {
    const { date, shift } = useLocalSearchParams<{ date?: string; shift?: string }>();
    const { setParams } = useNavigation<{ setParams(change: CalendarPlace): void }>();
    return (
        <GestureHandlerRootView>
            <Screen>
                <CalendarView date={linkedDate(date)} shift={shift} onChange={setParams} />
            </Screen>
        </GestureHandlerRootView>
    );
}
