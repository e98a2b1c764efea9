import type { ScheduledSession, WorkoutLog } from "@fitness/core/contract/training";
import { isSingle } from "@fitness/core/schedule/sessions";
import { offersDidThis } from "@fitness/core/training/late_records";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ButtonRow } from "@/components/general/button";
import { startWorkout } from "@/components/programs/links";
import { skipSession, undoChange } from "@/components/schedule/actions";
import { undoing } from "@/components/schedule/change";
import { markAsDone, planWorkout, takeOff } from "@/components/schedule/day_actions";
import { useContent, useToday, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";

export interface SessionMoves {
    onDoToday(session: ScheduledSession): void;
    onChooseDay(session: ScheduledSession): void;
}

/** `logs` are those of the session's day. */
type Props = SessionMoves & { session: ScheduledSession; logs: readonly WorkoutLog[] };

/** All that a drag can do, and more, for a session that is not done. */
export function SessionMenu({ session, logs, onDoToday, onChooseDay }: Props) {
    const { t } = useTranslation("calendar");
    const { id, workoutId, title, date, status, previous } = session;
    const today = useToday();
    const { timezone } = useUser();
    const workout = useContent().workouts.get(workoutId);
    // Only a day to come can take it back.
    const planAgain =
        status === "planned" ? undoing(() => planWorkout({ id: workoutId, title }, date)) : undefined;
    return (
        <View role="group" aria-label={title}>
            <ButtonRow>
                {date === today ? (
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
            <View style={styles.more}>
                {workout && offersDidThis(session, logs, today) && (
                    <Button
                        variant="text"
                        icon="check"
                        label={t("session.didThis")}
                        onPress={() => markAsDone(session, workout, timezone)}
                    />
                )}
                {isSingle(session) && (
                    <Button
                        variant="text"
                        icon="xmark"
                        label={t("single.takeOff")}
                        onPress={() => takeOff(session, planAgain)}
                    />
                )}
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
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    more: {
        minHeight: spacing.md,
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        columnGap: spacing.lg,
    },
});
