import { OUTSIDE_KINDS } from "@fitness/core/content_kinds";
import type { OutsideWorkout } from "@fitness/core/contract/outside_workouts";
import { OUTSIDE_MINUTES } from "@fitness/core/limits";
import { byTime, type PlainDate } from "@fitness/core/time/dates";
import { parseCount } from "@fitness/core/typed_numbers";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { ChipGroup } from "@/components/general/chip_group";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { TextField } from "@/components/general/text_field";
import { useRows, useUser } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { addOutsideWorkout } from "./day_actions";
import { useLastDefined } from "./use_last_defined";

const USUAL_MINUTES = [15, 30, 45, 60, 90];

/** Records a run, a class or the like. It is open while it has a date, and loads no sheet until then. */
export function OutsideWorkoutSheet({ date, onClose }: { date: PlainDate | undefined; onClose: () => void }) {
    const shown = useLastDefined(date);
    return shown ? <OutsideWorkoutForm date={shown} open={date !== undefined} onClose={onClose} /> : null;
}

function OutsideWorkoutForm({
    date,
    open,
    onClose,
}: {
    date: PlainDate;
    open: boolean;
    onClose: () => void;
}) {
    const { t } = useTranslation(["calendar", "common"]);
    const { firstDay } = useUser();
    // It starts from her last one, since most people repeat the same run or class.
    const last = [...useRows("outsideWorkouts")].sort(byTime((each) => each.createdAt)).at(-1);
    const [kind, setKind] = useState<OutsideWorkout["kind"]>(last?.kind ?? "walk");
    const [typed, setTyped] = useState(String(last?.minutes ?? 30));
    const [tried, setTried] = useState(false);
    const minutes = parseCount(typed);
    const isValid = minutes !== undefined && minutes >= OUTSIDE_MINUTES.min && minutes <= OUTSIDE_MINUTES.max;

    async function save() {
        setTried(!isValid);
        if (isValid && (await addOutsideWorkout({ date, kind, minutes }))) onClose();
    }

    return (
        <Sheet
            open={open}
            onClose={onClose}
            title={t("outside.title")}
            footer={<Button label={t("add.save", { date: formatDate(date, "short") })} onPress={save} />}
        >
            <ChipGroup
                label={t("outside.title")}
                options={OUTSIDE_KINDS.map((value) => ({ value, label: t(`outsideKind.${value}`) }))}
                value={kind}
                onChange={setKind}
            />
            <TextField
                label={t("outside.minutes")}
                keypad="number"
                value={typed}
                onChangeText={setTyped}
                error={tried && !isValid ? t("common:field.countRange", { ...OUTSIDE_MINUTES }) : undefined}
            />
            <ChipGroup
                label={t("outside.usual")}
                layout="fill"
                options={USUAL_MINUTES.map((value) => ({ value, label: String(value) }))}
                value={minutes}
                onChange={(value) => setTyped(String(value))}
            />
            <Text variant="caption">{t(date < firstDay ? "outside.beforeFirstDay" : "outside.counts")}</Text>
        </Sheet>
    );
}
