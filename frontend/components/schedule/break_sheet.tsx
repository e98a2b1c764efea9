import { previewOfBreak } from "@fitness/core/schedule/shifts";
import { addDays, type PlainDate } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { ChipGroup } from "@/components/general/chip_group";
import { DateField } from "@/components/general/date_field";
import { Row, Rows } from "@/components/general/row";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { useRows, useToday, useUser } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { takeBreak } from "./actions";
import { runName } from "./describe_run";
import { plannableField } from "./plannable";
import { useProgramRuns } from "./use_program_runs";

const USUAL_DAYS = [3, 7, 14, 28];

/** Moves all her running programs past a date, and shows first what that gives. */
export function BreakSheet({
    open,
    onClose,
    onGone,
}: {
    open: boolean;
    onClose: () => void;
    onGone: () => void;
}) {
    const { t } = useTranslation(["calendar", "common"]);
    const today = useToday();
    const { weekStartsOn } = useUser();
    const live = { runs: useProgramRuns(), sessions: useRows("sessions") };
    // Frozen from the tap on, or the closing sheet would preview a second break.
    const [atSave, setAtSave] = useState<typeof live>();
    const { runs, sessions } = atSave ?? live;
    const [backOn, setBackOn] = useState(addDays(today, 7));
    const field = plannableField(backOn, today);
    const preview = field.error ? undefined : previewOfBreak(runs, sessions, backOn, today);

    async function save() {
        if (!preview) return;
        setAtSave(live);
        if (
            await takeBreak(
                backOn,
                preview.moved.map(({ run }) => run),
            )
        )
            onClose();
        else setAtSave(undefined);
    }

    function outcomeOf(scheduleId: string): string {
        const moved = preview?.moved.find(({ run }) => run.schedule.id === scheduleId);
        if (!moved) return t("break.unmoved");
        return t("break.moved", {
            count: moved.dates.length,
            first: formatDate(moved.firstDate, "short"),
            last: formatDate(moved.lastDate, "short"),
        });
    }

    return (
        <Sheet
            open={open}
            onClose={onClose}
            onGone={onGone}
            title={t("break.title")}
            footer={<Button label={t("break.save")} disabled={!preview?.moved.length} onPress={save} />}
        >
            <ChipGroup
                label={t("break.length")}
                options={USUAL_DAYS.map((days) => ({
                    value: addDays(today, days),
                    label:
                        days % 7 ? t("common:days", { count: days }) : t("break.weeks", { count: days / 7 }),
                }))}
                value={backOn}
                onChange={setBackOn}
            />
            <DateField
                label={t("break.backOn")}
                value={backOn}
                onChange={(date) => setBackOn(date as PlainDate)}
                {...field}
            />
            {preview && (
                <Rows>
                    {runs
                        .filter(({ state }) => state === "running")
                        .map(({ schedule }) => (
                            <Row
                                key={schedule.id}
                                label={runName(schedule, runs, weekStartsOn)}
                                detail={outcomeOf(schedule.id)}
                            />
                        ))}
                    {preview.staying.map(({ id, title, date }) => (
                        <Row
                            key={id}
                            label={title}
                            detail={t("break.stays", { date: formatDate(date, "short") })}
                        />
                    ))}
                </Rows>
            )}
            <Text variant="caption">{t("break.streak")}</Text>
        </Sheet>
    );
}
