import type { Celebration } from "@fitness/core/player/celebration";
import { finishedItsSession, itemsNeeded, MAX_PAID_WORKOUTS_A_DAY } from "@fitness/core/training/completion";
import { trainedMinutes } from "@fitness/core/training/sets";
import { fromStored } from "@fitness/core/units";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AfterFirstFrame } from "@/components/general/after_first_frame";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { FiguresCard } from "@/components/general/figures_card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { openLog } from "@/components/record/links";
import { recapAddress } from "@/components/schedule/recap_address";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { useAccount, useHasAccess, useTable, useWeightUnit } from "@/state/hooks";
import { formatNumber } from "@/util/format";
import { FeelingCard } from "./feeling_card";
import { NextSession } from "./next_session";
import { Results } from "./results";
import { WorkoutHeading } from "./workout_heading";

type Props = { celebration: Celebration; onContinue: () => void };

export function CelebrationView({ celebration, onContinue }: Props) {
    const { t } = useTranslation(["celebration", "common"]);
    const { log, sets } = celebration;
    const hasAccess = useHasAccess();
    const finishedRun = useRunFinishedBy(log);

    const footer = (
        <View>
            <Button
                label={t("common:continue")}
                onPress={
                    finishedRun ? () => router.replace(recapAddress(finishedRun.schedule.id)) : onContinue
                }
            />
            {sets > 0 && <Button variant="text" label={t("seeSets")} onPress={() => openLog(log.id)} />}
        </View>
    );
    return (
        <Screen banner={null} footer={footer}>
            <WorkoutHeading workout={log} />
            <Figures {...celebration} />
            {log.outcome !== "paid" && (
                <Card>
                    <Text>
                        {t(`why.${log.outcome}`, {
                            needed: itemsNeeded(log.totalItems),
                            limit: MAX_PAID_WORKOUTS_A_DAY,
                        })}
                    </Text>
                </Card>
            )}
            <Results {...celebration} />
            <AfterFirstFrame>
                {hasAccess && <FeelingCard log={log} />}
                <NextSession finishedRun={finishedRun} />
                <MarkAnnounced badges={celebration.badges} />
            </AfterFirstFrame>
        </Screen>
    );
}

function useRunFinishedBy(log: Celebration["log"]) {
    const session = useTable("sessions")[log.sessionId ?? ""];
    const run = useProgramRuns().find(({ schedule }) => schedule.id === session?.scheduleId);
    return finishedItsSession(log) && run?.state === "finished" ? run : undefined;
}

/** She sees her new badges here, so no toast repeats them. If the write is lost, she only hears twice. */
function MarkAnnounced({ badges }: Pick<Celebration, "badges">) {
    const account = useAccount();
    const fresh = badges.flatMap(({ announced, achievementId }) => (announced ? [] : [achievementId])).join();
    useEffect(() => {
        if (!fresh) return;
        account
            .write("POST /achievements/announced", { achievementIds: fresh.split(",") })
            .catch(console.warn);
    }, [account, fresh]);
    return null;
}

/** A workout with no weights shows its exercises in their place. */
function Figures({ log, sets, weightLiftedKg }: Celebration) {
    const { t } = useTranslation("celebration");
    const unit = useWeightUnit();
    const minutes = trainedMinutes(log.activeSeconds);
    const lifted = fromStored(weightLiftedKg, unit, 0);
    const exercises = log.completedItems;
    return (
        <FiguresCard
            figures={[
                { value: formatNumber(minutes), label: t("figure.minutes", { count: minutes }) },
                { value: formatNumber(sets), label: t("figure.sets", { count: sets }) },
                lifted > 0
                    ? { value: formatNumber(lifted), label: t("figure.lifted", { unit: unit.symbol }) }
                    : { value: formatNumber(exercises), label: t("figure.exercises", { count: exercises }) },
            ]}
        />
    );
}
