import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Offer } from "@/components/billing/offer";
import { StoreLinks } from "@/components/billing/store_links";
import { usePlans } from "@/components/billing/use_plans";
import { useStoreAction } from "@/components/billing/use_store_action";
import { Banner } from "@/components/general/banner";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { Screen } from "@/components/general/screen";
import { useHasAccess } from "@/state/hooks";

function GoHome() {
    useFocusEffect(useCallback(() => router.dismissTo("/"), []));
    return null;
}

function Plans() {
    const { t } = useTranslation(["billing", "common"]);
    const { plans, retry } = usePlans();
    const action = useStoreAction();
    const [first, ...others] = plans ?? [];
    return (
        <Screen testID="paywall">
            {!plans && <Loading />}
            {first && <Offer plans={[first, ...others]} action={action} />}
            {plans && !first && (
                <EmptyState
                    icon="store"
                    title={t("paywall.noStore")}
                    message={t("paywall.noStoreHelp")}
                    action={{ label: t("common:retry"), onPress: retry }}
                />
            )}
            {!first && action.notice && <Banner {...action.notice} />}
            <StoreLinks
                action={action}
                first={{ label: t("paywall.history"), onPress: () => router.dismissTo("/progress") }}
            />
        </Screen>
    );
}

export default function Paywall() {
    return useHasAccess() ? <GoHome /> : <Plans />;
}
