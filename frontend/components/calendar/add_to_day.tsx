import { isPlannable } from "@fitness/core/schedule/preview";
import type { PlainDate } from "@fitness/core/time/dates";
import { isRecordable } from "@fitness/core/training/late_records";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { MenuSheet } from "@/components/general/menu_sheet";
import { OutsideWorkoutSheet } from "@/components/schedule/outside_workout_sheet";
import { useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { SingleWorkoutSheet } from "./single_workout_sheet";

/** A recent day takes an outside workout, and a later one a planned workout. Today takes either, so it asks. */
export function AddToDay({ date }: { date: PlainDate }) {
    const { t } = useTranslation("calendar");
    const today = useToday();
    const [open, setOpen] = useState<"menu" | "outside" | "single" | "closed">();
    const close = () => setOpen("closed");
    const canRecord = isRecordable(date, today);
    const canPlan = isPlannable(date, today);
    if (!canRecord && !canPlan) return null;
    return (
        <>
            <Button
                variant="outline"
                icon="plus"
                label={t("add.open")}
                onPress={() => setOpen(!canPlan ? "outside" : !canRecord ? "single" : "menu")}
                style={{ marginTop: spacing.xs }}
            />
            {open && (
                <>
                    <MenuSheet
                        open={open === "menu"}
                        onClose={close}
                        title={t("add.open")}
                        items={[
                            {
                                icon: "person-running",
                                label: t("add.outside"),
                                detail: t("add.outsideDetail"),
                                onPress: () => setOpen("outside"),
                            },
                            {
                                icon: "dumbbell",
                                label: t("single.title"),
                                detail: t("add.singleDetail"),
                                onPress: () => setOpen("single"),
                            },
                        ]}
                    />
                    <OutsideWorkoutSheet date={open === "outside" ? date : undefined} onClose={close} />
                    <SingleWorkoutSheet date={open === "single" ? date : undefined} onClose={close} />
                </>
            )}
        </>
    );
}
