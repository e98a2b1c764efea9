import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { EmptyState } from "@/components/general/empty_state";
import type { Obstacle } from "@/services/billing/types";

/** Why the Paywall sells nothing just now. */
export type NotOnSaleReason = Obstacle | "unconfirmed" | "noStore";

const ICONS = {
    noStore: "store",
    unconfirmed: "receipt",
    pending: "hourglass-half",
    onHold: "credit-card",
} as const;

export function NotOnSale({ reason }: { reason: NotOnSaleReason }) {
    const { t } = useTranslation("billing");
    return (
        <Card style={{ paddingVertical: 0 }}>
            <EmptyState
                icon={ICONS[reason]}
                title={t(`notOnSale.${reason}.title`)}
                message={t(reason === "noStore" ? "notOnSale.noStore.message" : `outcome.${reason}`)}
            />
        </Card>
    );
}
