import { Image } from "expo-image";
import { useVideoPlayer, VideoView } from "expo-video";
import { createContext, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ButtonRow } from "@/components/general/button";
import { Field as Labelled } from "@/components/general/field";
import { pickContent, uploadContent, type PickedContent } from "@/services/content_media";
import { useAccount, useMediaUrl } from "@/state/hooks";
import { radius, useTheme } from "@/styles/theme";
import { messageOf } from "@/util/failure";
import type { MediaField } from "./field";
import { useField } from "./use_field";

/** Tells the form as each upload starts and ends, so that it is not saved without the file. */
export const UploadCountContext = createContext<(change: 1 | -1) => void>(() => undefined);

export function MediaInput({ field, path }: { field: MediaField; path: string }) {
    const { t } = useTranslation(["admin", "common"]);
    const { colors } = useTheme();
    const { call } = useAccount();
    const countUploads = use(UploadCountContext);
    const { words, value, onChange } = useField<string | null>(field, path);
    const address = useMediaUrl(value);
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<{ message: string; file?: PickedContent }>();

    async function upload(file: PickedContent) {
        setFailure(undefined);
        setBusy(true);
        countUploads(1);
        await uploadContent(call, file).then(onChange, (error) =>
            setFailure({ message: messageOf(error), file }),
        );
        countUploads(-1);
        setBusy(false);
    }

    const choose = () =>
        pickContent(field.type).then(
            (file) => file && upload(file),
            () => setFailure({ message: t("media.unreadable") }),
        );

    const unsent = failure?.file;
    return (
        <Labelled {...words} error={failure?.message ?? words.error}>
            {address && (
                <View style={[styles.preview, { backgroundColor: colors.tint }]}>
                    {field.type === "clip" ? (
                        <Clip key={address} address={address} />
                    ) : (
                        <Image
                            source={address}
                            accessibilityLabel={words.label}
                            contentFit="contain"
                            style={styles.media}
                        />
                    )}
                </View>
            )}
            <ButtonRow>
                <Button
                    variant="outline"
                    busy={busy}
                    label={t(`media.${value ? "replace" : "upload"}.${field.type}`)}
                    onPress={choose}
                />
                {unsent && (
                    <Button variant="outline" label={t("common:retry")} onPress={() => upload(unsent)} />
                )}
                {value && !busy && (
                    <Button
                        variant="text"
                        label={t("remove")}
                        aria-label={t("removeNamed", { name: words.label })}
                        onPress={() => onChange(null)}
                    />
                )}
            </ButtonRow>
        </Labelled>
    );
}

function Clip({ address }: { address: string }) {
    const player = useVideoPlayer(address, (created) => {
        created.audioMixingMode = "mixWithOthers";
    });
    return <VideoView player={player} contentFit="contain" style={styles.media} />;
}

const styles = StyleSheet.create({
    preview: { height: 180, borderRadius: radius.card, overflow: "hidden" },
    media: { width: "100%", height: "100%" },
});
