import { runsOfProgram } from "@fitness/core/schedule/program_runs";
import { LEVELS, PROGRAM_TYPES } from "@fitness/core/content_kinds";
import { listPrograms, type ProgramFilter } from "@fitness/core/content/programs";
import type { Workout } from "@fitness/core/contract/content";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { ChipGroup } from "@/components/general/chip_group";
import { EmptyState } from "@/components/general/empty_state";
import { useAccount, useContent } from "@/state/hooks";
import { useHerPlan } from "@/state/use_her_plan";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import { ProgramCard } from "./program_card";

const ANY = "any";

export function ProgramList() {
    const { t } = useTranslation(["programs", "common"]);
    const account = useAccount();
    const content = useContent();
    const runs = useProgramRuns();
    const [filter, setFilter] = useState<ProgramFilter>({});
    const planId = useHerPlan()?.program.id;
    const programs = listPrograms(content.programs.values(), filter).sort(
        (a, b) => Number(b.id === planId) - Number(a.id === planId),
    );
    useWholeCatalogue();
    const workoutsOf = useMemo(() => {
        const groups = new Map<string, Workout[]>();
        for (const workout of content.workouts.values())
            groups.set(workout.programId, [...(groups.get(workout.programId) ?? []), workout]);
        return groups;
    }, [content.workouts]);

    if (listPrograms(content.programs.values()).length === 0) {
        const why = content.version === null ? "notFetched" : "none";
        const action = { label: t("common:retry"), onPress: account.sync };
        return (
            <EmptyState
                icon="dumbbell"
                title={t(`${why}.title`)}
                message={t(`${why}.message`)}
                action={action}
            />
        );
    }
    return (
        <>
            <ChipGroup
                label={t("filter.type")}
                layout="scroll"
                options={[
                    { value: ANY, label: t("filter.anyType") },
                    ...PROGRAM_TYPES.map((value) => ({ value, label: t(`type.${value}`) })),
                ]}
                value={filter.type ?? ANY}
                onChange={(type) => setFilter({ ...filter, type: type === ANY ? undefined : type })}
            />
            <ChipGroup
                label={t("filter.level")}
                layout="scroll"
                options={[
                    { value: ANY, label: t("filter.anyLevel") },
                    ...LEVELS.map((value) => ({ value, label: t(`level.${value}`) })),
                ]}
                value={filter.level ?? ANY}
                onChange={(level) => setFilter({ ...filter, level: level === ANY ? undefined : level })}
            />
            {programs.map((program) => (
                <ProgramCard
                    key={program.id}
                    program={program}
                    isHerPlan={program.id === planId}
                    workouts={workoutsOf.get(program.id) ?? []}
                    run={runsOfProgram(runs, program.id)[0]}
                />
            ))}
            {programs.length === 0 && (
                <EmptyState
                    icon="filter"
                    title={t("noMatch")}
                    action={{ label: t("filter.clear"), onPress: () => setFilter({}) }}
                />
            )}
        </>
    );
}
