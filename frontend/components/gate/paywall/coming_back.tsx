import { workoutsInAll } from "@fitness/core/points/goal_days";
import { useTranslation } from "react-i18next";
import { FiguresCard } from "@/components/general/figures_card";
import { PictureCard } from "@/components/general/picture_card";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { useContent, useMember } from "@/state/hooks";
import { useHerPlan } from "@/state/use_her_plan";
import { formatNumber } from "@/util/format";
import { HerPlanCard, WhatOpens } from "./her_plan_card";

function WhatSheDid() {
    const { t } = useTranslation("billing");
    const totals = useMember((data) => data.totals);
    const { longestStreak, points } = totals;
    const workouts = workoutsInAll(totals);
    if (workouts === 0) return null;
    return (
        <FiguresCard
            figures={[
                { value: formatNumber(workouts), label: t("comingBack.workouts", { count: workouts }) },
                { value: t("comingBack.days", { count: longestStreak }), label: t("comingBack.bestStreak") },
                { value: formatNumber(points), label: t("comingBack.points", { count: points }) },
            ]}
        />
    );
}

/** The first session that she has left of a program under way. With none, it is her plan. */
function SessionToCarryOn() {
    const { t } = useTranslation("billing");
    const { programs } = useContent();
    const plan = useHerPlan();
    const run = useProgramRuns().find(({ state }) => state === "running");
    const [session] = run?.remaining ?? [];
    if (!run || !session) return <HerPlanCard />;
    const { programId, programTitle } = run.schedule;
    // A phone that she signed in to after the lapse has no catalogue.
    const program = plan?.program.id === programId ? plan.program : programs.get(programId);
    return (
        <PictureCard
            coverUrl={program?.coverUrl ?? null}
            lead={t("comingBack.lead")}
            title={session.title}
            detail={`${programTitle}\n${t("comingBack.place", { done: run.done, total: run.total })}`}
        >
            <WhatOpens />
        </PictureCard>
    );
}

export function ComingBack() {
    return (
        <>
            <WhatSheDid />
            <SessionToCarryOn />
        </>
    );
}
