import type { ProgressPhoto } from "@fitness/core/contract/body";
import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { i18n } from "@/locales/i18n";
import { useAccount } from "@/state/hooks";
import { loadPhoto } from "@/state/photo_files";
import { radius, spacing, useTheme } from "@/styles/theme";
import { formatDate } from "@/util/format";

export function photoName({ pose, date }: Pick<ProgressPhoto, "pose" | "date">): string {
    return i18n.t("body:photos.name", {
        pose: i18n.t(`body:photos.pose.${pose}`),
        date: formatDate(date, "withYear"),
    });
}

type Props = { uri?: string; label?: string; children?: ReactNode };

/** A 3:4 frame as wide as its place, showing the picture or else its children. */
export function PhotoFrame({ uri, label, children }: Props) {
    const { colors } = useTheme();
    return (
        <View style={[styles.frame, { backgroundColor: colors.tint }]}>
            {uri ? (
                // Memory only, so that signing out leaves no copy in the image library's own folder.
                <Image
                    source={{ uri }}
                    accessibilityLabel={label}
                    cachePolicy="memory"
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                children
            )}
        </View>
    );
}

/** One of her uploaded photos, from the phone's copy or else with her token. */
export function PrivatePhoto({ photo }: { photo: ProgressPhoto }) {
    const { t } = useTranslation("body");
    const { userId, network } = useAccount();
    const connection = useStore(network, (state) => state.connection);
    const { mediaId } = photo;
    const [result, setResult] = useState<{ mediaId: string; uri?: string }>();

    // A change of connection tries again.
    useEffect(() => {
        let wanted = true;
        void loadPhoto(userId, mediaId)
            .catch(() => undefined)
            .then((uri) => wanted && setResult({ mediaId, uri }));
        return () => {
            wanted = false;
        };
    }, [userId, mediaId, connection]);

    if (result?.mediaId !== mediaId) return <PhotoFrame />;
    return (
        <PhotoFrame uri={result.uri} label={photoName(photo)}>
            <Icon name="cloud" size={22} color="onTint" />
            <Text variant="caption" color="onTint" center>
                {t("photos.unavailable")}
            </Text>
        </PhotoFrame>
    );
}

const styles = StyleSheet.create({
    frame: {
        width: "100%",
        aspectRatio: 3 / 4,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        borderRadius: radius.card,
        overflow: "hidden",
    },
});
