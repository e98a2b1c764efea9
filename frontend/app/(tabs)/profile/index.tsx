import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { API_URL } from "@/api/address";
import { useSubscriptionText } from "@/components/billing/use_subscription_text";
import { Button, ButtonRow } from "@/components/general/button";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { usePasskeyDomain } from "@/components/passkeys/use_passkey_domain";
import { ExportRow } from "@/components/profile/export_row";
import { Preferences } from "@/components/profile/preferences";
import { confirmSignOut } from "@/components/sync/confirm_sign_out";
import { useAccount, useUser } from "@/state/hooks";

const LEGAL_PAGES = ["terms", "privacy"] as const;

const leadsTo = (path: string) => ({ iconColor: "primary", onPress: () => router.push(path) }) as const;

export default function Profile() {
    const { t } = useTranslation(["profile", "common"]);
    const account = useAccount();
    const user = useUser();
    const subscription = useSubscriptionText();
    const passkeysOn = usePasskeyDomain() !== null;
    return (
        <Screen title={t("common:tabs.profile")} subtitle={user.email}>
            <RowCard>
                <Row
                    icon="user"
                    label={t("details.title")}
                    value={user.displayName}
                    {...leadsTo("/profile/details")}
                />
                <Row
                    icon="dumbbell"
                    label={t("training.title")}
                    value={user.goal ? t(`training.goal.${user.goal}`) : undefined}
                    {...leadsTo("/profile/training")}
                />
                <Row
                    icon="bullseye"
                    label={t("goals.title")}
                    value={t("goals.summary", { steps: user.stepGoal })}
                    {...leadsTo("/profile/goals")}
                />
                <Row
                    icon="credit-card"
                    label={t("subscription")}
                    value={subscription.status}
                    detail={subscription.detail}
                    {...leadsTo("/profile/subscription")}
                />
                {user.role === "editor" && (
                    <Row icon="pen-to-square" label={t("admin")} {...leadsTo("/profile/admin")} />
                )}
            </RowCard>
            <Preferences />
            <RowCard>
                {passkeysOn && <Row icon="key" label={t("passkeys")} {...leadsTo("/profile/passkeys")} />}
                <Row icon="rotate" label={t("sync")} {...leadsTo("/sync")} />
                <ExportRow file="data" />
                <ExportRow file="sets" />
                <Row
                    icon="trash"
                    color="danger"
                    label={t("delete.title")}
                    onPress={() => router.push("/profile/delete")}
                />
            </RowCard>
            <Button
                variant="outline"
                label={t("signOut")}
                onPress={() => confirmSignOut(account).catch(showFailure)}
            />
            <ButtonRow>
                {LEGAL_PAGES.map((page) => (
                    <Button
                        key={page}
                        variant="text"
                        label={t(page)}
                        onPress={() => openBrowserAsync(`${API_URL}/legal/${page}`).catch(showFailure)}
                    />
                ))}
            </ButtonRow>
        </Screen>
    );
}
