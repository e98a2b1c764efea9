import { clipAddress } from "@fitness/core/content/media_address";
import type { Exercise } from "@fitness/core/contract/content";
import { Image } from "expo-image";
import { useNetworkState } from "expo-network";
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from "expo-video";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount, useHasAccess, useMediaSource, type MediaSource } from "@/state/hooks";
import { onForeground } from "@/util/foreground";
import { BriefClipNotice, ClipNotice } from "./clip_notice";

type Props = {
    exercise: Exercise;
    /** While false it loads unseen. */
    shown?: boolean;
    paused?: boolean;
    mirrored?: boolean;
    /** 1 is its own pace. */
    speed?: number;
    /** When it cannot play: the cues take its place, a line over its picture says why, or the picture stays alone. */
    notice?: "cues" | "brief" | "none";
};

function useIsOffline(): boolean {
    const unreachable = useStore(useAccount().network, (network) => network.connection === "unreachable");
    return useNetworkState().isConnected === false || unreachable;
}

/** An exercise's loop, which fills its parent. */
export function Clip({
    exercise,
    shown = true,
    paused = false,
    mirrored = false,
    speed = 1,
    notice = "cues",
}: Props) {
    const { t } = useTranslation("workout");
    const source = useMediaSource(clipAddress(exercise.videoUrl));
    const poster = useMediaSource(exercise.thumbnailUrl);
    const offline = useIsOffline();
    const hasAccess = useHasAccess();
    const [status, setStatus] = useState<VideoPlayerStatus>("loading");
    const [attempt, setAttempt] = useState(0);

    function retry() {
        setStatus("loading");
        setAttempt(attempt + 1);
    }

    // A clip that failed gets another go when its turn comes, and when the connection or her access returns.
    const worthLoading = shown && !offline && hasAccess;
    const [wasWorthLoading, setWasWorthLoading] = useState(worthLoading);
    if (worthLoading !== wasWorthLoading) {
        setWasWorthLoading(worthLoading);
        if (worthLoading && status === "error") retry();
    }

    const ready = status === "readyToPlay";
    // She can finish a workout after a lapse, but the server then gives no more clips.
    const failure = hasAccess ? "failed" : "lapsed";
    const problem = !source
        ? "none"
        : ready
          ? null
          : offline
            ? "offline"
            : status === "error"
              ? failure
              : null;
    return (
        <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.unseen]}>
            <View
                accessible={!problem}
                aria-hidden={Boolean(problem)}
                role="img"
                aria-label={t("clip.label", { name: exercise.name })}
                style={[StyleSheet.absoluteFill, shown && mirrored && styles.mirrored]}
            >
                {!ready && poster && (
                    <Image
                        source={poster}
                        accessibilityLabel=""
                        contentFit="contain"
                        style={StyleSheet.absoluteFill}
                    />
                )}
                {source && (
                    <Loop
                        key={attempt}
                        source={source}
                        // iOS can store an error page as part of a clip, so a second try goes round the cache.
                        cached={attempt === 0}
                        speed={speed}
                        playing={shown && ready && !paused}
                        onStatus={setStatus}
                    />
                )}
            </View>
            {shown && problem && notice === "brief" && <BriefClipNotice title={t(`clip.${problem}`)} />}
            {shown && problem && notice === "cues" && (
                <ClipNotice
                    title={t(`clip.${problem}`)}
                    cues={exercise.cues}
                    onRetry={problem === "failed" ? retry : undefined}
                />
            )}
        </View>
    );
}

type LoopProps = {
    source: MediaSource;
    cached: boolean;
    speed: number;
    playing: boolean;
    onStatus: (status: VideoPlayerStatus) => void;
};

function Loop({ source, cached, speed, playing, onStatus }: LoopProps) {
    const player = useVideoPlayer({ ...source, useCaching: cached }, (created) => {
        created.loop = true;
        created.muted = true;
        created.playbackRate = speed;
        // Without it iOS stops her music, even for a muted clip.
        created.audioMixingMode = "mixWithOthers";
    });

    useEffect(() => {
        onStatus(player.status);
        // A loop reports "loading" for a moment each time it goes round.
        const subscription = player.addListener("statusChange", ({ status }) => {
            if (status === "readyToPlay" || status === "error") onStatus(status);
        });
        return () => subscription.remove();
    }, [player, onStatus]);

    useEffect(() => {
        // The system pauses a clip when the app goes to the background.
        if (playing) return onForeground(() => player.play());
        player.pause();
    }, [player, playing]);

    return (
        <VideoView
            player={player}
            nativeControls={false}
            playsInline
            allowsVideoFrameAnalysis={false}
            contentFit="contain"
            // Android's default surface can be neither mirrored nor hidden.
            surfaceType="textureView"
            style={styles.video}
        />
    );
}

const styles = StyleSheet.create({
    unseen: { opacity: 0, pointerEvents: "none" },
    mirrored: { transform: [{ scaleX: -1 }] },
    video: { position: "absolute", width: "100%", height: "100%" },
});
