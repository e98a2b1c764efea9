import { pictureOfWorkout } from "@fitness/core/content/workout_picture";
import type { Workout } from "@fitness/core/contract/content";
import type { ScheduledSession } from "@fitness/core/contract/training";
import { isPlayable } from "@fitness/core/player/start";
import { weekOf } from "@fitness/core/schedule/program_runs";
import { asPlayed } from "@fitness/core/training/her_version";
import { useTranslation } from "react-i18next";
import { describeDayAhead } from "@/components/celebration/next_session";
import { Button } from "@/components/general/button";
import { PictureCard } from "@/components/general/picture_card";
import { Text } from "@/components/general/text";
import { describeEquipment, factLine } from "@/components/programs/describe";
import { previewWorkout, startWorkout } from "@/components/programs/links";
import { ShortVersionButton } from "@/components/programs/short_version_button";
import { useRunName } from "@/components/schedule/use_run_name";
import { useHerVersion } from "@/components/workout/use_her_version";
import { useContent, useTable, useToday } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import type { ButtonVariant } from "@/styles/button_variant";
import { FetchAgain } from "./fetch_again";
import { useOpenCalendar } from "./links";
import { useCover } from "./use_cover";

type Props = { session: ScheduledSession; variant: ButtonVariant };

/** A session that she can start now: one of today's, or a newcomer's first. */
export function SessionCard(props: Props) {
    const content = useContent();
    const workout = content.workouts.get(props.session.workoutId);
    return isPlayable(workout, content) ? (
        <Startable {...props} workout={workout} />
    ) : (
        <NotOnPhone {...props} />
    );
}

/** The words and the cover, which need no more than the session. */
function useHeading(session: ScheduledSession) {
    const { t } = useTranslation("home");
    const nameOf = useRunName();
    const schedule = useTable("schedules")[session.scheduleId ?? ""];
    return {
        coverUrl: useCover(session.programId),
        title: session.title,
        lead: schedule
            ? t("session.place", { program: nameOf(schedule), ...weekOf(session, schedule) })
            : t("session.single"),
    };
}

function Startable({ session, workout, variant }: Props & { workout: Workout }) {
    const { t } = useTranslation(["home", "programs"]);
    const today = useToday();
    const { exercises } = useContent();
    const version = useHerVersion(workout);
    return (
        <PictureCard
            {...useHeading(session)}
            thumbnailUrl={pictureOfWorkout(version.items, exercises)}
            detail={factLine(
                t("programs:minutes", { count: version.minutes }),
                describeEquipment([asPlayed(workout, version)], exercises),
            )}
            onPress={() => previewWorkout(workout.id, session.id)}
        >
            {session.date > today && (
                <Text variant="caption">
                    {t("session.early", { day: describeDayAhead(session.date, today) })}
                </Text>
            )}
            {!version.fits && (
                <Text variant="caption" color="danger">
                    {t("programs:fit.seeWhy")}
                </Text>
            )}
            <Button
                variant={variant}
                label={t("session.start")}
                onPress={() => startWorkout(workout.id, session.id)}
            />
            <ShortVersionButton workout={workout} sessionId={session.id} />
        </PictureCard>
    );
}

function NotOnPhone({ session, variant }: Props) {
    const { t } = useTranslation("home");
    const openCalendar = useOpenCalendar();
    const isWithdrawn = useWholeCatalogue();
    return (
        <PictureCard {...useHeading(session)}>
            {isWithdrawn ? (
                <>
                    <Text variant="caption">{t("session.withdrawn")}</Text>
                    <Button
                        variant={variant}
                        label={t("session.toCalendar")}
                        onPress={() => openCalendar({ date: session.date })}
                    />
                </>
            ) : (
                <FetchAgain variant={variant} />
            )}
        </PictureCard>
    );
}
