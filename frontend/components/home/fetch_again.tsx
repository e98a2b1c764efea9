import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/general/button";
import { Text } from "@/components/general/text";
import { useAccount } from "@/state/hooks";
import type { ButtonVariant } from "@/styles/button_variant";

/** Stands in for a card's buttons until the phone has fetched the workouts. */
export function FetchAgain({ variant }: { variant: ButtonVariant }) {
    const { t } = useTranslation(["home", "common"]);
    const account = useAccount();
    const fetching = useStore(account.network, ({ phase }) => phase === "running");
    if (fetching)
        return <Button busy variant={variant} label={t("workouts.fetching")} onPress={account.sync} />;
    return (
        <>
            <Text variant="caption">{t("workouts.notFetched")}</Text>
            <Button variant={variant} label={t("common:retry")} onPress={account.sync} />
        </>
    );
}
