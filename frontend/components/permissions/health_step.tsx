import { useTranslation } from "react-i18next";
import { healthStore } from "@/services/health";
import { useAccount } from "@/state/hooks";
import { PermissionStep } from "./permission_step";

export function HealthStep({ onDone }: { onDone: () => void }) {
    const { t } = useTranslation("activity");
    const account = useAccount();
    const store = t(`store.${healthStore.kind}`);
    return (
        <PermissionStep
            title={t("permissions.health.title")}
            subtitle={t("permissions.health.subtitle", { store })}
            reasons={[
                { icon: "shoe-prints", ...t("permissions.health.steps", { returnObjects: true }) },
                { icon: "route", ...t("permissions.health.more", { returnObjects: true }) },
                { icon: "lock", ...t("permissions.health.private", { returnObjects: true }) },
            ]}
            otherwise={t("permissions.health.otherwise")}
            action={t("source.connect", { store })}
            request={account.healthSync.connect}
            onDone={onDone}
        />
    );
}
