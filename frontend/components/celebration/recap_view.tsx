import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { startOfMonth } from "@fitness/core/time/dates";
import type { Recap } from "@fitness/core/training/recap";
import { trainedMinutes } from "@fitness/core/training/sets";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/general/banner";
import { FiguresCard } from "@/components/general/figures_card";
import { IconButton } from "@/components/general/icon_button";
import { Loading } from "@/components/general/loading";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useHasAccess, useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate, formatNumber } from "@/util/format";
import { Burst } from "./burst";
import { FollowOnButtons, FollowOnCard } from "./follow_on";
import { RecapLifts } from "./recap_lifts";
import { useFollowOn } from "./use_follow_on";
import { useRecap } from "./use_recap";

export function RecapView({ run, onClose }: { run: ProgramRun; onClose: () => void }) {
    const { t } = useTranslation(["celebration", "common"]);
    const { recap, fetching, refresh } = useRecap(run);
    const followOn = useFollowOn(run);
    const hasAccess = useHasAccess();
    return (
        <Screen footer={hasAccess && <FollowOnButtons {...followOn} />}>
            <View>
                <Burst icon="flag-checkered" />
                <View style={styles.close}>
                    <IconButton icon="xmark" color="muted" label={t("common:close")} onPress={onClose} />
                </View>
            </View>
            <View>
                <Text variant="title" center>
                    {t("recap.title", { title: run.schedule.programTitle })}
                </Text>
                {recap && <Dates {...recap} />}
            </View>
            <Figures run={run} recap={recap} />
            {recap ? (
                <RecapLifts {...recap} />
            ) : fetching ? (
                <Loading />
            ) : (
                <Banner
                    message={t("recap.notFetched")}
                    action={{ label: t("common:retry"), onPress: () => void refresh() }}
                />
            )}
            {hasAccess && <FollowOnCard {...followOn} />}
        </Screen>
    );
}

/** "4 to 29 January". Months and years are named only where they are needed. */
function Dates({ firstDate, lastDate }: Recap) {
    const { t } = useTranslation("celebration");
    const style = firstDate.slice(0, 4) === useToday().slice(0, 4) ? "day" : "withYear";
    const inOneMonth = startOfMonth(firstDate) === startOfMonth(lastDate);
    const from = inOneMonth ? Number(firstDate.slice(8)) : formatDate(firstDate, style);
    const to = formatDate(lastDate, style);
    return (
        <Text variant="caption" center>
            {firstDate === lastDate ? to : t("recap.dates", { from, to })}
        </Text>
    );
}

/** The count of sessions is always on the phone. The rest is shown only once all of it is. */
function Figures({ run: { done, total }, recap }: { run: ProgramRun; recap: Recap | undefined }) {
    const { t } = useTranslation("celebration");
    const counted = (label: "minutes" | "bests", count: number) =>
        count > 0 ? [{ value: formatNumber(count), label: t(`figure.${label}`, { count }) }] : [];
    return (
        <FiguresCard
            figures={[
                { value: t("of", { done, total }), label: t("figure.sessions") },
                ...counted("minutes", trainedMinutes(recap?.activeSeconds ?? 0)),
                ...counted("bests", recap?.newBests ?? 0),
            ]}
        />
    );
}

const styles = StyleSheet.create({ close: { position: "absolute", top: -spacing.sm, right: -spacing.sm } });
