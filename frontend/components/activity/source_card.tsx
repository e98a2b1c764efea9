import { MANUAL_STEPS } from "@fitness/core/limits";
import { addDays, datesBetween, type PlainDate } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { healthStore } from "@/services/health";
import { useAccount, useTable, useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { StepsForm } from "./steps_form";

/** Where her steps come from: a way to connect the health store, and manual entry where it gives nothing. */
export function SourceCard() {
    const { t } = useTranslation("activity");
    const account = useAccount();
    const health = account.healthSync;
    const status = useStore(health.store, (state) => state.status);
    const today = useToday();
    const days = useTable("days");
    const [unfolded, setUnfolded] = useState(false);
    // Health data wins, so steps typed for a day that has some would change nothing.
    const hasHealthData = (date: PlainDate) => days[date]?.source === "health";
    const dates = datesBetween(addDays(today, -MANUAL_STEPS.daysBack), today).reverse();
    const latestWithout = dates.find((date) => !hasHealthData(date));
    const store = t(`store.${healthStore.kind}`);
    const isWell = status === "connected" && hasHealthData(today);

    if (!status || (isWell && !latestWithout)) return null;
    if (isWell && !unfolded)
        return <Button variant="text" label={t("source.otherDay")} onPress={() => setUnfolded(true)} />;

    const save = (date: PlainDate, steps: number) =>
        account.write("PUT /activity", { days: [{ date, steps, source: "manual" }] });

    const problemWith = (date: PlainDate) =>
        hasHealthData(date) ? t("entry.hasHealthData", { steps: days[date]?.steps }) : undefined;

    async function openSettings() {
        // The system lists an app in its health settings only once the app has asked.
        if (status === "off" && (await health.connect()) === "connected") return;
        await healthStore.openSettings();
        await health.sync();
    }

    return (
        <Card title={t("source.title")} style={{ gap: spacing.sm }}>
            {!isWell && <Text color="muted">{t(`source.${status}`, { store })}</Text>}
            {status === "off" && (
                <Button
                    variant="outline"
                    icon="heart-pulse"
                    label={t("source.connect", { store })}
                    onPress={() => health.connect().catch(showFailure)}
                />
            )}
            <StepsForm
                kind="entry"
                dates={dates}
                opensOn={isWell ? latestWithout : today}
                problemWith={problemWith}
                max={MANUAL_STEPS.max}
                save={save}
            />
            <Button
                variant="text"
                icon="gear"
                label={t("source.settings")}
                onPress={() => openSettings().catch(showFailure)}
            />
            {status === "empty" && healthStore.kind === "appleHealth" && (
                <Text variant="caption" center>
                    {t("source.appleHealthPath")}
                </Text>
            )}
        </Card>
    );
}
