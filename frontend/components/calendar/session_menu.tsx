import type { ScheduledSession } from "@fitness/core/contract/training";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, ButtonRow } from "@/components/general/button";
import { startWorkout } from "@/components/programs/links";
import { useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { skipSession, undoChange } from "@/components/schedule/actions";

export interface SessionMoves {
    onDoToday(session: ScheduledSession): void;
    onChooseDay(session: ScheduledSession): void;
}

/** All that a drag can do, and more, for a session that is not done. */
export function SessionMenu({
    session,
    onDoToday,
    onChooseDay,
}: SessionMoves & { session: ScheduledSession }) {
    const { t } = useTranslation("calendar");
    const { id, workoutId, date, status, previous } = session;
    const isToday = useToday() === date;
    return (
        <View role="group" aria-label={session.title} style={{ paddingBottom: spacing.md }}>
            <ButtonRow>
                {isToday ? (
                    <Button label={t("session.start")} onPress={() => startWorkout(workoutId, id)} />
                ) : (
                    <Button label={t("session.doToday")} onPress={() => onDoToday(session)} />
                )}
                <Button variant="outline" label={t("session.move")} onPress={() => onChooseDay(session)} />
                {status !== "skipped" && (
                    <Button
                        variant="outline"
                        label={t("session.skip")}
                        onPress={() => skipSession(session)}
                    />
                )}
            </ButtonRow>
            {previous && (
                <Button
                    variant="text"
                    icon="rotate-left"
                    label={
                        status === "skipped"
                            ? t("session.undoSkip")
                            : t("session.undoMove", { date: formatDate(previous.date, "short") })
                    }
                    onPress={() => undoChange(session, previous)}
                    style={{ marginBottom: -spacing.md }}
                />
            )}
        </View>
    );
}
