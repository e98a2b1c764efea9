import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/general/button";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { Screen } from "@/components/general/screen";
import type { Account } from "@/state/account";
import { signOut } from "@/state/current_account";

export function FirstSync({ account }: { account: Account }) {
    const { t } = useTranslation(["auth", "common"]);
    const unreachable = useStore(account.network, ({ connection }) => connection === "unreachable");
    return (
        <Screen banner={null}>
            {unreachable ? (
                <>
                    <EmptyState
                        icon="cloud"
                        title={t("firstSync.title")}
                        message={t("firstSync.message")}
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
