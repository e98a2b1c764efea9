import { linkedDate } from "@fitness/core/calendar/month";
import { startOfMonth } from "@fitness/core/time/dates";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { CalendarView, type CalendarPlace } from "@/components/calendar/calendar_view";
import { TrainSegments } from "@/components/calendar/train_segments";
import { YearView } from "@/components/calendar/year_view";
import { Screen } from "@/components/general/screen";
import { useToday } from "@/state/hooks";

export default function Calendar() {
    const { date, shift, view } = useLocalSearchParams<{ date?: string; shift?: string; view?: string }>();
    const { setParams } = useNavigation<{ setParams(change: CalendarPlace): void }>();
    const thisMonth = startOfMonth(useToday());
    const shown = view === "year" ? view : "month";
    return (
        <GestureHandlerRootView>
            {/* Each view opens at its top. */}
            <Screen key={shown}>
                <TrainSegments value={shown} onCalendar={setParams} />
                {shown === "year" ? (
                    <YearView
                        date={linkedDate(date)}
                        onOpen={(month) =>
                            setParams({ view: undefined, date: month === thisMonth ? undefined : month })
                        }
                    />
                ) : (
                    <CalendarView date={linkedDate(date)} shift={shift} onChange={setParams} />
                )}
            </Screen>
        </GestureHandlerRootView>
    );
}
