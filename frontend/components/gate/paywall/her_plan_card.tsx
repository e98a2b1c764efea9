import type { User } from "@fitness/core/contract/user";
import type { HerPlan } from "@fitness/core/training/her_plan";
import { useTranslation } from "react-i18next";
import { PictureCard } from "@/components/general/picture_card";
import { Text } from "@/components/general/text";
import { describeWeekdays } from "@/components/schedule/describe_run";
import { i18n } from "@/locales/i18n";
import { useUser } from "@/state/hooks";
import { useHerPlan, usePlanReply } from "@/state/use_her_plan";

// Hermes has no Intl.ListFormat.
function anyOf(words: string[]): string {
    if (words.length < 2) return words.join("");
    return i18n.t("billing:herPlan.or", { first: words.slice(0, -1).join(", "), last: words.at(-1) });
}

/** On fewer days than the program asks for, it takes more weeks. Of more days, only some are used. */
export function describeHerPlan(
    { program, outline }: HerPlan,
    { preferredWeekdays: weekdays, weekStartsOn }: User,
) {
    const { weeks, sessionsPerWeek } = program;
    const { minutes, shortMinutes, equipment, without } = outline;
    const days = Math.min(sessionsPerWeek, weekdays.length || sessionsPerWeek);
    const strains = without.map((strain) => i18n.t(`billing:herPlan.strain.${strain}`));
    const lines = [
        days === weekdays.length
            ? describeWeekdays({ weekdays }, weekStartsOn)
            : i18n.t("billing:herPlan.daysAWeek", { count: days }),
        shortMinutes && i18n.t("billing:herPlan.short", { minutes: shortMinutes }),
        i18n.t(`billing:herPlan.equipment.${equipment.length > 1 ? "both" : (equipment[0] ?? "none")}`),
        strains.length > 0 && i18n.t("billing:herPlan.without", { strains: anyOf(strains) }),
    ];
    return {
        lead: i18n.t("billing:herPlan.length", {
            count: Math.ceil((weeks * sessionsPerWeek) / days),
            minutes,
        }),
        detail: lines.filter(Boolean).join("\n"),
    };
}

/** What else a subscription opens. */
export function WhatOpens() {
    const { t } = useTranslation("billing");
    const counts = usePlanReply()?.counts;
    return (
        <Text variant="caption">
            {counts
                ? t("herPlan.with", {
                      programs: t("herPlan.programs", { count: counts.programs }),
                      recipes: t("herPlan.recipes", { count: counts.recipes }),
                  })
                : t("herPlan.withUncounted")}
        </Text>
    );
}

export function HerPlanCard() {
    const plan = useHerPlan();
    const user = useUser();
    if (!plan) return <WhatOpens />;
    return (
        <PictureCard
            coverUrl={plan.program.coverUrl}
            title={plan.program.title}
            {...describeHerPlan(plan, user)}
        >
            <WhatOpens />
        </PictureCard>
    );
}
