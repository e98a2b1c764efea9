import type { Entitlement } from "@fitness/core/contract/entitlement";
import { opensApp } from "@fitness/core/access/entitlement";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StoreLinks } from "@/components/billing/store_links";
import { useSubscriptionText } from "@/components/billing/use_subscription_text";
import { useStoreAction } from "@/components/billing/use_store_action";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useEntitlement } from "@/state/hooks";

function outlookOf({ status, willRenew }: Entitlement) {
    if (!opensApp(status)) return "lapsed";
    if (status === "grace") return "grace";
    if (!willRenew) return "ending";
    return status === "trial" ? "trialRenews" : "renews";
}

export default function SubscriptionScreen() {
    const { t } = useTranslation("billing");
    const outlook = outlookOf(useEntitlement());
    const { status, detail } = useSubscriptionText();
    const action = useStoreAction();
    return (
        <Screen back="/profile" title={t("subscription.title")}>
            <Card>
                <Text variant="heading">{status}</Text>
                {detail ? <Text variant="strong">{detail}</Text> : null}
                <Text color="muted">{t(`subscription.${outlook}`)}</Text>
            </Card>
            {action.notice && <Banner {...action.notice} />}
            {outlook === "lapsed" && (
                <Button label={t("gate.seePlans")} onPress={() => router.push("/paywall")} />
            )}
            <StoreLinks action={action} />
        </Screen>
    );
}
