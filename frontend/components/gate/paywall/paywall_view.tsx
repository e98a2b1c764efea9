import type { PlanId } from "@fitness/core/access/plans";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { IconButton } from "@/components/general/icon_button";
import { Loading } from "@/components/general/loading";
import { Screen } from "@/components/general/screen";
import { useAccount, useEntitlement, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { ComingBack } from "./coming_back";
import { HerPlanCard } from "./her_plan_card";
import { NotOnSale, type NotOnSaleReason } from "./not_on_sale";
import { BuyButton, PlanChoice, Timeline } from "./offer";
import { openManage } from "@/components/billing/open_manage";
import { StoreLinks } from "@/components/billing/store_links";
import { usePlans } from "./use_plans";
import { useStoreAction } from "@/components/billing/use_store_action";

/** On a shorter screen, or with large text, a fixed button would hide the prices. It scrolls with them instead. */
const HEIGHT_FOR_FIXED_BUTTON = 780;

/** Straight after Onboarding nothing lies beneath, so she gets her history. */
const close = () => (router.canGoBack() ? router.back() : router.replace("/progress"));

export function PaywallView() {
    const { t } = useTranslation(["billing", "common"]);
    const { confirmations } = useAccount();
    const lapsed = useEntitlement().status === "expired";
    const [name] = useUser().displayName.split(" ");
    const { height, fontScale } = useWindowDimensions();
    const { plans, obstacle, retry, checkObstacle } = usePlans();
    const action = useStoreAction(checkObstacle);
    const [chosenId, choose] = useState<PlanId>();

    const noStore = plans?.length === 0 ? "noStore" : undefined;
    const reason: NotOnSaleReason | undefined = action.unconfirmed ? "unconfirmed" : (obstacle ?? noStore);
    const plan = reason ? undefined : (plans?.find(({ id }) => id === chosenId) ?? plans?.[0]);
    const waysOn = {
        noStore: { label: t("common:retry"), onPress: retry },
        pending: { label: t("notOnSale.checkAgain"), onPress: retry },
        unconfirmed: { label: t("notOnSale.checkAgain"), onPress: confirmations.retryNow },
        onHold: { label: t("notOnSale.manage"), onPress: openManage },
    };
    const isSaidAbove = reason !== undefined && reason === action.outcome;
    const isFixed = height / fontScale >= HEIGHT_FOR_FIXED_BUTTON;

    const actions = (
        <View style={styles.actions}>
            {action.notice && !isSaidAbove && <Banner {...action.notice} />}
            {plan && <BuyButton plan={plan} action={action} />}
            {reason && <Button {...waysOn[reason]} />}
            <StoreLinks inOneLine action={action} />
        </View>
    );
    return (
        <Screen
            testID="paywall"
            title={lapsed ? t("paywall.titleLapsed") : t("paywall.title", { name })}
            right={
                <View style={styles.close}>
                    <IconButton icon="xmark" color="muted" label={t("common:close")} onPress={close} />
                </View>
            }
            footer={isFixed && actions}
        >
            {lapsed ? <ComingBack /> : <HerPlanCard />}
            {reason && <NotOnSale reason={reason} />}
            {!reason && !plans && <Loading />}
            {plans && plan && (
                <>
                    <Timeline plan={plan} />
                    <PlanChoice plans={plans} chosen={plan} onChoose={choose} />
                </>
            )}
            {!isFixed && actions}
        </Screen>
    );
}

const styles = StyleSheet.create({
    close: { alignSelf: "flex-start", marginRight: -spacing.md },
    actions: { marginTop: "auto", marginBottom: -spacing.md, gap: spacing.sm },
});
