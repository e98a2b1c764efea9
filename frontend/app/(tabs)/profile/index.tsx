import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { Preferences } from "@/components/profile/preferences";
import { signOut } from "@/state/current_account";
import { useUser } from "@/state/hooks";

export default function Profile() {
    const { t } = useTranslation(["profile", "common"]);
    const user = useUser();
    return (
        <Screen title={t("common:tabs.profile")} subtitle={user.email}>
            <Preferences />
            <Card>
                <Rows>
                    <Row label={t("subscription")} onPress={() => router.push("/profile/subscription")} />
                    <Row label={t("sync")} onPress={() => router.push("/sync")} />
                    <Row label={t("passkeys")} onPress={() => router.push("/profile/passkeys")} />
                    {user.role === "editor" && (
                        <Row label={t("admin")} onPress={() => router.push("/profile/admin")} />
                    )}
                </Rows>
            </Card>
            <Button variant="outline" label={t("signOut")} onPress={() => signOut()} />
        </Screen>
    );
}
