import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/general/button";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { Screen } from "@/components/general/screen";
import type { Account } from "@/state/account";
import { signOut } from "@/state/current_account";
import { isDown } from "@/state/sync_state";

export function FirstSync({ account }: { account: Account }) {
    const { t } = useTranslation(["auth", "common", "sync"]);
    const connection = useStore(account.network, (network) => network.connection);
    const updateRequired = useStore(account.network, (network) => network.updateRequired);
    const cause = connection === "failing" ? "common:failure.server" : "firstSync.message";
    return (
        <Screen banner={null}>
            {isDown(connection) || updateRequired ? (
                <>
                    <EmptyState
                        icon={updateRequired ? "download" : "cloud"}
                        title={t(updateRequired ? "sync:update.title" : "firstSync.title")}
                        message={t(updateRequired ? "sync:update.message" : cause)}
                        action={{ label: t("common:retry"), onPress: account.syncInForeground }}
                    />
                    <Button variant="text" label={t("otherAccount")} onPress={() => signOut()} />
                </>
            ) : (
                <Loading />
            )}
        </Screen>
    );
}
