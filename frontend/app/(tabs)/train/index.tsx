import { startOfMonth } from "@fitness/core/time/dates";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { CalendarView } from "@/components/calendar/calendar_view";
import { TrainSegments } from "@/components/calendar/train_segments";
import { useCalendarPlace } from "@/components/calendar/use_calendar_place";
import { YearView } from "@/components/calendar/year_view";
import { Screen } from "@/components/general/screen";
import { useToday } from "@/state/hooks";

export default function Calendar() {
    const [{ date, shift, view }, go] = useCalendarPlace();
    const thisMonth = startOfMonth(useToday());
    const shown = view ?? "month";
    return (
        <GestureHandlerRootView>
            {/* Each view opens at its top. */}
            <Screen key={shown}>
                <TrainSegments value={shown} onCalendar={go} />
                {shown === "year" ? (
                    <YearView
                        date={date}
                        onOpen={(month) =>
                            go({ view: undefined, date: month === thisMonth ? undefined : month })
                        }
                    />
                ) : (
                    <CalendarView date={date} shift={shift} onChange={go} />
                )}
            </Screen>
        </GestureHandlerRootView>
    );
}
