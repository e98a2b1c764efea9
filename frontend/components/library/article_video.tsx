import { useEvent } from "expo";
import { useIsFocused } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "@/components/general/empty_state";
import { useAccount, useMediaUrl } from "@/state/hooks";
import { radius, spacing, useTheme } from "@/styles/theme";
import { isDown } from "@/state/sync_state";

function Player({ url, onFailure }: { url: string; onFailure: () => void }) {
    // The address is held, so that a new media key does not start the video again.
    const [source] = useState(useMediaUrl(url) ?? null);
    const player = useVideoPlayer(source, (made) => {
        made.audioMixingMode = "auto";
    });
    const { status } = useEvent(player, "statusChange", { status: player.status });
    useEffect(() => {
        if (status === "error") onFailure();
    }, [status, onFailure]);
    return (
        <VideoView
            player={player}
            nativeControls
            playsInline
            contentFit="contain"
            fullscreenOptions={{ enable: true }}
            style={styles.video}
        />
    );
}

export function ArticleVideo({ url }: { url: string }) {
    const { t } = useTranslation(["library", "common"]);
    const { colors } = useTheme();
    const account = useAccount();
    const offline = useStore(account.network, (network) => network.connection === "unreachable");
    const focused = useIsFocused();
    const [failed, setFailed] = useState(false);

    // The player cannot tell a lost connection from a bad file, and a sync can.
    const fail = useCallback(() => void account.sync().then(() => setFailed(true)), [account]);
    const retry = () => void account.sync().then(() => setFailed(false));
    useEffect(
        () =>
            account.network.subscribe(
                (now, before) => isDown(before.connection) && now.connection === "fine" && setFailed(false),
            ),
        [account],
    );

    return (
        <View style={[styles.frame, { backgroundColor: colors.fill }]}>
            {offline || failed ? (
                <View style={styles.notice}>
                    <EmptyState
                        icon="video-slash"
                        title={t(offline ? "videoOffline" : "videoFailed")}
                        action={offline ? undefined : { label: t("common:retry"), onPress: retry }}
                    />
                </View>
            ) : // Tabs keep their screens, and a video must not play on behind another.
            focused ? (
                <Player url={url} onFailure={fail} />
            ) : (
                <View style={styles.video} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: radius.card, overflow: "hidden" },
    video: { width: "100%", aspectRatio: 4 / 3 },
    notice: { paddingHorizontal: spacing.lg },
});
