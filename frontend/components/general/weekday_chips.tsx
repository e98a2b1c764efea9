import { WEEKDAYS, type Weekday } from "@fitness/core/time/dates";
import { useUser } from "@/state/hooks";
import { weekdayName } from "@/util/format";
import { phoneWeekStart } from "@/util/phone_week_start";
import { ChipGroup } from "./chip_group";

type Props = {
    label: string;
    value: readonly Weekday[];
    onChange: (weekdays: Weekday[]) => void;
    showLabel?: boolean;
    error?: string;
};

export function WeekdayChips({ onChange, ...rest }: Props) {
    const { nickname, weekStartsOn } = useUser();
    // Onboarding is about to take it from the phone.
    const start = (nickname ? weekStartsOn : phoneWeekStart()) - 1;
    const options = [...WEEKDAYS.slice(start), ...WEEKDAYS.slice(0, start)].map((value) => ({
        value,
        label: weekdayName(value, "short"),
        spoken: weekdayName(value),
    }));
    return (
        <ChipGroup
            multiple
            layout="fill"
            options={options}
            onChange={(days) => onChange([...days].sort())}
            {...rest}
        />
    );
}
