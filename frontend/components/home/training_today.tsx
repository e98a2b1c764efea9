import { homeCards, type HomeCard } from "@fitness/core/home/cards";
import type { PlainDate } from "@fitness/core/time/dates";
import { Fragment, useMemo, useState } from "react";
import { useStore } from "zustand";
import { OutsideWorkoutSheet } from "@/components/schedule/outside_workout_sheet";
import { ResumeCard } from "@/components/workout/resume_card";
import { useAccount, useTable, useToday } from "@/state/hooks";
import { usePlayerState } from "@/state/workout_under_way";
import type { ButtonVariant } from "@/styles/button_variant";
import { CarryOnCard } from "./carry_on_card";
import { DoneCard } from "./done_card";
import { FinishedCard } from "./finished_card";
import { FirstPlanCard, NoPlanCard } from "./plan_cards";
import { RestDayCard } from "./rest_day_card";
import { SessionCard } from "./session_card";
import { TodaysRecordCard } from "./todays_record";

export function TrainingToday() {
    const { homeNotes } = useAccount();
    const notes = useStore(homeNotes.store);
    const active = usePlayerState((state) => state.active);
    const isPlayerLoaded = usePlayerState((state) => state.loaded);
    const today = useToday();
    const schedules = useTable("schedules");
    const sessions = useTable("sessions");
    const days = useTable("days");
    // The sheet outlasts the rest day's card, which gives way as soon as she saves.
    const [loggingFor, setLoggingFor] = useState<PlainDate>();
    const cards = useMemo(
        () => notes && homeCards({ schedules, sessions, days }, today, { ...notes, active }),
        [schedules, sessions, days, today, notes, active],
    );
    if (!cards || !isPlayerLoaded) return null;

    function draw(card: HomeCard, variant: ButtonVariant) {
        const onDismiss = () => void homeNotes.dismiss(card.key);
        switch (card.kind) {
            case "underWay":
                return <ResumeCard />;
            case "session":
                return <SessionCard session={card.session} variant={variant} />;
            case "finished":
                return <FinishedCard run={card.run} variant={variant} onDismiss={onDismiss} />;
            case "carryOn":
                return <CarryOnCard run={card.run} variant={variant} onDismiss={onDismiss} />;
            case "firstPlan":
                return <FirstPlanCard />;
            case "noPlan":
                return <NoPlanCard />;
            case "done":
                return <DoneCard day={card} />;
            case "rest":
                return <RestDayCard day={card} variant={variant} onLogOutside={setLoggingFor} />;
            case "break":
                return (
                    <RestDayCard
                        day={card}
                        variant={variant}
                        onLogOutside={setLoggingFor}
                        pausedRuns={card.runs}
                    />
                );
        }
    }
    return (
        <>
            {cards.map((card, place) => (
                <Fragment key={card.key}>{draw(card, place === 0 ? "primary" : "outline")}</Fragment>
            ))}
            {cards[0]?.kind !== "done" && <TodaysRecordCard />}
            <OutsideWorkoutSheet date={loggingFor} onClose={() => setLoggingFor(undefined)} />
        </>
    );
}
