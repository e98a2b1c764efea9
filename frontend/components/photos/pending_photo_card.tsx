import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ask } from "@/util/ask";
import { Button, ButtonRow } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { useAccount } from "@/state/hooks";
import type { PendingPhoto } from "@/state/photo_uploads";
import { spacing } from "@/styles/theme";
import { messageOf } from "@/util/failure";
import { PhotoFrame, photoName } from "./photo_frame";

export function PendingPhotoCard({ photo }: { photo: PendingPhoto }) {
    const { t } = useTranslation(["body", "common"]);
    const uploads = useAccount().photoUploads;
    const sending = useStore(uploads.store, ({ sendingId }) => sendingId === photo.id);
    const failure = useStore(uploads.store, (state) => state.failure);
    const problem =
        photo.problem?.message ?? (failure ? t("photos.failed", { reason: messageOf(failure) }) : undefined);
    const [uri, setUri] = useState<string>();
    // A missing file is reported by the upload.
    useEffect(() => void uploads.fileOf(photo.id).then(setUri, () => undefined), [uploads, photo.id]);

    async function discard() {
        const sure = await ask({
            title: t("photos.discardTitle"),
            message: t("photos.discardMessage"),
            choices: [{ label: t("photos.discard"), value: true, variant: "danger" }],
        });
        if (sure) await uploads.discard(photo).catch(showFailure);
    }

    return (
        <Card>
            <View style={styles.line}>
                <View style={styles.thumbnail}>
                    <PhotoFrame uri={uri} label={photoName(photo)} />
                </View>
                <View style={styles.words}>
                    <Text variant="strong">{photoName(photo)}</Text>
                    <Text variant="caption" color={problem ? "danger" : "muted"} aria-live="polite">
                        {problem ?? t(sending ? "photos.uploading" : "photos.waiting")}
                    </Text>
                </View>
            </View>
            <ButtonRow>
                <Button
                    variant="outline"
                    label={t("common:retry")}
                    busy={sending}
                    onPress={() => uploads.retry(photo).catch(showFailure)}
                />
                <Button variant="danger" label={t("photos.discard")} disabled={sending} onPress={discard} />
            </ButtonRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: spacing.card, marginBottom: spacing.xs },
    thumbnail: { width: 60 },
    words: { flex: 1, gap: spacing.xs },
});
