import { TRIAL_DAYS, TRIAL_REMINDER_DAYS } from "@fitness/core/access/plans";
import { DAY_MS } from "@fitness/core/time/dates";
import { addMs } from "@fitness/core/time/instants";
import { localDate } from "@fitness/core/time/zones";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { i18n } from "@/locales/i18n";
import { billing } from "@/state/billing";
import type { Plan } from "@/services/billing/types";
import { useClock } from "@/state/clock";
import { useMember } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { priceOf } from "./prices";
import type { StoreAction } from "./use_store_action";

function monthlyShare({ price, months, currency }: Plan): string {
    const money = new Intl.NumberFormat(i18n.language, { style: "currency", currency });
    return i18n.t("billing:price.monthly", { price: money.format(price / months) });
}

function PlanCard({ plan, selected, onPress }: { plan: Plan; selected: boolean; onPress: () => void }) {
    const { t } = useTranslation("billing");
    return (
        <Card selected={selected} onPress={onPress} style={styles.plan}>
            <View style={styles.line}>
                <Text variant="subheading" role="none">
                    {t(`plan.${plan.id}`)}
                </Text>
                <Text variant="strong">{priceOf(plan)}</Text>
            </View>
            {plan.months > 1 && <Text variant="caption">{monthlyShare(plan)}</Text>}
        </Card>
    );
}

/** The price leads, since both stores want the billed amount to stand out more than the trial. */
export function Offer({ plans, action }: { plans: [Plan, ...Plan[]]; action: StoreAction }) {
    const { t } = useTranslation("billing");
    const [chosenId, choose] = useState(plans[0].id);
    const plan = plans.find(({ id }) => id === chosenId) ?? plans[0];
    const timezone = useMember((data) => data.user.timezone);
    const trialEnd = useClock(({ now }) => localDate(addMs(now, TRIAL_DAYS * DAY_MS), timezone));
    const [date, price] = [formatDate(trialEnd, "day"), priceOf(plan)];

    return (
        <>
            <View>
                <Text variant="title">{price}</Text>
                <Text variant="caption">
                    {plan.trial ? t("paywall.pitchWithTrial", { days: TRIAL_DAYS }) : t("paywall.pitch")}
                </Text>
            </View>
            <Card>
                <Rows>
                    <Row
                        icon="lock-open"
                        iconColor="primary"
                        label={t("paywall.today")}
                        value={t("paywall.opens")}
                    />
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
                        label={plan.trial ? date : t("paywall.firstCharge")}
                        value={
                            plan.trial
                                ? t("paywall.starts")
                                : t("paywall.chargedToday", { price: plan.displayPrice })
                        }
                    />
                </Rows>
            </Card>
            <View role="radiogroup" aria-label={t("paywall.plans")} style={styles.plans}>
                {plans.map((each) => (
                    <PlanCard
                        key={each.id}
                        plan={each}
                        selected={each === plan}
                        onPress={() => choose(each.id)}
                    />
                ))}
            </View>
            {action.notice && <Banner {...action.notice} />}
            <Button
                label={t(plan.trial ? "paywall.startTrial" : "paywall.subscribe")}
                busy={action.busy === "purchase"}
                disabled={action.busy === "restore"}
                onPress={() => action.run("purchase", () => billing.purchase(plan.id))}
            />
            <Text variant="caption" style={styles.terms}>
                {plan.trial ? t("paywall.trialTerms", { date, price }) : t("paywall.paidTerms", { price })}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    plans: { gap: spacing.md },
    plan: { gap: 0 },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.md,
    },
    terms: { marginBottom: spacing.sm },
});
