import { useState } from "react";
import { useTranslation } from "react-i18next";
import { openManage } from "@/components/billing/open_manage";
import { ask } from "@/util/ask";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { toast } from "@/components/general/toast";
import { ExportRow } from "@/components/profile/export_row";
import { RowCard } from "@/components/general/row_card";
import { signOut } from "@/state/current_account";
import { useAccount } from "@/state/hooks";
import { spacing } from "@/styles/theme";

export default function DeleteAccount() {
    const { t } = useTranslation("profile");
    const account = useAccount();
    const [busy, setBusy] = useState(false);

    async function deleteAccount() {
        const sure = await ask({
            title: t("delete.confirmTitle"),
            message: t("delete.confirmMessage"),
            choices: [{ label: t("delete.confirm"), value: true, variant: "danger" }],
        });
        if (!sure) return;
        setBusy(true);
        try {
            await account.call("DELETE /me", {});
            await signOut("everything", account);
            toast(t("delete.done"));
        } catch (error) {
            showFailure(error);
            setBusy(false);
        }
    }

    return (
        <Screen title={t("delete.title")} back="/profile">
            <Card title={t("delete.what")}>
                <Text>{t("delete.everything")}</Text>
                <Text variant="caption">{t("delete.backups")}</Text>
            </Card>
            <Card title={t("delete.billingTitle")}>
                <Text>{t("delete.billing")}</Text>
                <Button
                    variant="outline"
                    label={t("delete.manage")}
                    onPress={openManage}
                    style={{ marginTop: spacing.xs }}
                />
            </Card>
            <RowCard>
                <ExportRow file="data" />
                <ExportRow file="sets" />
            </RowCard>
            <Button variant="danger" label={t("delete.action")} busy={busy} onPress={deleteAccount} />
        </Screen>
    );
}
