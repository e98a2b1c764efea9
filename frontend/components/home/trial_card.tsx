import { doneInTrial, trialEndAhead, type TrialEnd } from "@fitness/core/home/trial";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { openManage } from "@/components/billing/open_manage";
import { usePriceAfterTrial } from "@/components/billing/use_price_after_trial";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Figures } from "@/components/general/figures_card";
import { Text } from "@/components/general/text";
import { useClock } from "@/state/clock";
import { useEntitlement, useMember } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate, formatNumber } from "@/util/format";
import { CardHeading } from "./card_heading";

/** It shows only in the last days of a trial, and only then asks the store for the price. */
export function TrialCard() {
    const entitlement = useEntitlement();
    const timezone = useMember((data) => data.user.timezone);
    const end = useClock(useShallow(({ now }) => trialEndAhead(entitlement, now, timezone)));
    return end ? <TrialSoFar end={end} /> : null;
}

function TrialSoFar({ end: { date, time, when, willRenew } }: { end: TrialEnd }) {
    const { t } = useTranslation("home");
    const tables = useMember((data) => data.tables);
    const done = useMemo(() => doneInTrial(tables, date), [tables, date]);
    const price = usePriceAfterTrial();
    // Yoga and mobility set no bests, so a zero there would say nothing.
    const figures = (["workouts", "minutes", done.newBests > 0 ? "newBests" : "goalDays"] as const).map(
        (name) => ({
            value: formatNumber(done[name]),
            label: t(`trial.${name}`, { count: done[name] }),
        }),
    );
    const hasFigures = done.minutes > 0 || done.goalDays > 0;
    const ends = t(`trial.ends.${when}`, { date: formatDate(date, "long"), time });
    const follows =
        when === "passed" ? "awaitsStore" : !willRenew ? "noRenewal" : price ? "price" : "renewal";
    return (
        <Card testID="trial-card">
            <CardHeading title={t(hasFigures ? "trial.soFar" : "trial.title")}>
                <Button
                    variant="text"
                    label={t("trial.manage")}
                    onPress={openManage}
                    style={{ marginVertical: -spacing.md }}
                />
            </CardHeading>
            {hasFigures && <Figures figures={figures} />}
            <Text variant="caption">{t(`trial.follows.${follows}`, { ends, price })}</Text>
        </Card>
    );
}
