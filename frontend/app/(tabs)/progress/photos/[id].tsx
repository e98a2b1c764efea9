import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { Button } from "@/components/general/button";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { PrivatePhoto } from "@/components/photos/photo_frame";
import { useAccount, useRows } from "@/state/hooks";
import { formatDate } from "@/util/format";

export default function Photo() {
    const { t } = useTranslation(["body", "common"]);
    const { id } = useLocalSearchParams<{ id: string }>();
    const account = useAccount();
    const photo = useRows("photos").find((each) => each.id === id);

    async function remove() {
        const sure = await ask({
            title: t("photos.deleteTitle"),
            message: t("photos.deleteMessage"),
            choices: [{ label: t("common:delete"), value: true, variant: "danger" }],
        });
        if (!sure) return;
        router.dismissTo("/progress/photos");
        await account.write("DELETE /photos/:id", { id }).catch(showFailure);
    }

    if (!photo) {
        return (
            <Screen back="/progress/photos">
                <EmptyState icon="camera" title={t("photos.gone")} />
            </Screen>
        );
    }
    return (
        <Screen
            title={formatDate(photo.date, "withYear")}
            subtitle={t(`photos.pose.${photo.pose}`)}
            back="/progress/photos"
        >
            <PrivatePhoto photo={photo} />
            <Button variant="danger" label={t("photos.delete")} onPress={remove} />
        </Screen>
    );
}
