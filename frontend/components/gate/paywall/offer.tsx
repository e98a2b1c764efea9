import { TRIAL_DAYS, TRIAL_REMINDER_DAYS } from "@fitness/core/access/plans";
import { DAY_MS } from "@fitness/core/time/dates";
import { addMs } from "@fitness/core/time/instants";
import { localDate } from "@fitness/core/time/zones";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { Text } from "@/components/general/text";
import type { Plan } from "@/services/billing/types";
import { billing } from "@/state/billing";
import { useClock } from "@/state/clock";
import { useMember } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { monthlyShare, priceOf } from "@/components/billing/prices";
import type { StoreAction } from "@/components/billing/use_store_action";

/** The day on which a trial would end, if she began it now. */
function useTrialEnd(): string {
    const timezone = useMember((data) => data.user.timezone);
    return formatDate(
        useClock(({ now }) => localDate(addMs(now, TRIAL_DAYS * DAY_MS), timezone)),
        "day",
    );
}

export function Timeline({ plan }: { plan: Plan }) {
    const { t } = useTranslation("billing");
    const trialEnd = useTrialEnd();
    return (
        <RowCard>
            <Row icon="lock-open" iconColor="primary" label={t("paywall.today")} value={t("paywall.opens")} />
            {plan.trial && (
                <Row
                    icon="bell"
                    iconColor="primary"
                    label={t("paywall.day", { day: TRIAL_DAYS - TRIAL_REMINDER_DAYS })}
                    value={t("paywall.remind")}
                />
            )}
            <Row
                icon="credit-card"
                iconColor="primary"
                label={plan.trial ? trialEnd : t("paywall.firstCharge")}
                value={
                    plan.trial ? t("paywall.starts") : t("paywall.chargedToday", { price: plan.displayPrice })
                }
            />
        </RowCard>
    );
}

type ChoiceProps = { plans: Plan[]; chosen: Plan; onChoose: (id: Plan["id"]) => void };

/** Both stores want the billed amount to stand out more than the trial or any other price. */
export function PlanChoice({ plans, chosen, onChoose }: ChoiceProps) {
    const { t } = useTranslation("billing");
    return (
        <View role="radiogroup" aria-label={t("paywall.plans")} style={styles.plans}>
            {plans.map((plan) => (
                <Card
                    key={plan.id}
                    selected={plan === chosen}
                    onPress={() => onChoose(plan.id)}
                    style={styles.plan}
                >
                    <View style={styles.line}>
                        <Text variant="subheading" role="none">
                            {t(`plan.${plan.id}`)}
                        </Text>
                        <Text variant="figure" style={styles.price}>
                            {priceOf(plan)}
                        </Text>
                    </View>
                    {plan.months > 1 && <Text variant="caption">{monthlyShare(plan)}</Text>}
                </Card>
            ))}
        </View>
    );
}

export function BuyButton({ plan, action }: { plan: Plan; action: StoreAction }) {
    const { t } = useTranslation("billing");
    const terms = { date: useTrialEnd(), price: priceOf(plan) };
    return (
        <>
            <Button
                label={t(plan.trial ? "paywall.startTrial" : "paywall.subscribe")}
                busy={action.busy === "purchase"}
                disabled={action.busy === "restore"}
                onPress={() => action.run("purchase", () => billing.purchase(plan.id))}
            />
            <Text variant="caption">{t(plan.trial ? "paywall.trialTerms" : "paywall.paidTerms", terms)}</Text>
        </>
    );
}

const styles = StyleSheet.create({
    plans: { gap: spacing.md },
    plan: { gap: 0, paddingVertical: spacing.md },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.md,
    },
    price: { fontSize: 19 },
});
