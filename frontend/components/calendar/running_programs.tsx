import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { MenuSheet } from "@/components/general/menu_sheet";
import { Text } from "@/components/general/text";
import { factLine } from "@/components/programs/describe";
import { openProgram } from "@/components/programs/links";
import { Picture } from "@/components/programs/picture";
import { endProgram } from "@/components/schedule/actions";
import { BreakSheet } from "@/components/schedule/break_sheet";
import { describePlan, describeWeekdays, hasTwin, runName } from "@/components/schedule/describe_run";
import { useLastDefined } from "@/components/schedule/use_last_defined";
import { useContent, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";

type Props = { running: readonly ProgramRun[]; onShift: (scheduleId: string) => void };

/** A card for each program that she follows, which opens its menu. */
export function RunningPrograms({ running, onShift }: Props) {
    const { t } = useTranslation("calendar");
    const { programs } = useContent();
    const { weekStartsOn } = useUser();
    const [menuOf, setMenuOf] = useState<ProgramRun>();
    const [breakSheet, setBreakSheet] = useState<"open" | "closing">();
    const shown = useLastDefined(menuOf)?.schedule;
    return (
        <>
            {running.map((run) => {
                const { schedule, done, total } = run;
                const describe = hasTwin(schedule, running) ? describePlan : describeWeekdays;
                return (
                    <Card key={schedule.id} onPress={() => setMenuOf(run)} style={styles.card}>
                        <Picture
                            url={programs.get(schedule.programId)?.coverUrl ?? null}
                            contentPosition="right"
                            style={styles.cover}
                        />
                        <View style={styles.words}>
                            <Text variant="strong">{schedule.programTitle}</Text>
                            <Text variant="caption">
                                {factLine(t("run.done", { done, total }), describe(schedule, weekStartsOn))}
                            </Text>
                        </View>
                        <Icon name="ellipsis" color="primary" />
                    </Card>
                );
            })}
            {shown && (
                <MenuSheet
                    open={menuOf !== undefined}
                    onClose={() => setMenuOf(undefined)}
                    title={shown.programTitle}
                    message={describePlan(shown, weekStartsOn)}
                    items={[
                        {
                            icon: "list-check",
                            label: t("run.open"),
                            onPress: () => openProgram(shown.programId, shown.id),
                        },
                        {
                            icon: "calendar-days",
                            label: t("shift.title"),
                            detail: t("shift.detail"),
                            onPress: () => onShift(shown.id),
                        },
                        {
                            icon: "umbrella-beach",
                            label: t("break.title"),
                            detail: t("break.detail"),
                            onPress: () => setBreakSheet("open"),
                        },
                        {
                            icon: "flag",
                            color: "danger",
                            label: t("end.action"),
                            onPress: () => void endProgram(shown, runName(shown, running, weekStartsOn)),
                        },
                    ]}
                />
            )}
            {breakSheet && (
                <BreakSheet
                    open={breakSheet === "open"}
                    onClose={() => setBreakSheet("closing")}
                    onGone={() => setBreakSheet(undefined)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        padding: spacing.md,
        paddingRight: spacing.card,
    },
    cover: { width: 56, height: 48 },
    words: { flex: 1 },
});
