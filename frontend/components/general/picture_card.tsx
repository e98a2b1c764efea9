import { isStarterMedia } from "@fitness/core/content/media_address";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMediaSource } from "@/state/hooks";

import { lightTheme, radius, spacing, useTheme } from "@/styles/theme";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
    coverUrl: string | null;
    /** An exercise's thumbnail, shown in place of the cover unless it fails to load. */
    thumbnailUrl?: string;
    /** A short line above the title. */
    lead?: string;
    title: string;
    /** 1 when the title is the screen's own heading. */
    level?: 1 | 2;
    detail?: string;
    /** Stands out under the other words. */
    tag?: string;
    /** A tap on the picture and its words. Children may hold buttons of their own. */
    onPress?: () => void;
    /** Drawn on the card, below the picture. */
    children?: ReactNode;
};

/** A wide card with its words on the left of a cover and the cover's figure on the right. */
export function PictureCard(props: Props) {
    const { onPress, children } = props;
    const picture = <Picture {...props} />;
    if (!children)
        return (
            <Card onPress={onPress} style={styles.card}>
                {picture}
            </Card>
        );
    return (
        <Card style={styles.card}>
            {onPress ? (
                <Touchable once onPress={onPress}>
                    {picture}
                </Touchable>
            ) : (
                picture
            )}
            <View style={styles.below}>{children}</View>
        </Card>
    );
}

/** A thumbnail has no circle of its own, so a faint one lies over it. */
function Thumbnail({ url, onError }: { url: string; onError: () => void }) {
    const { colors } = useTheme();
    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.clip }]}>
            <Image
                accessible={false}
                accessibilityLabel=""
                contentFit="contain"
                source={useMediaSource(url)}
                onError={onError}
                style={styles.thumbnail}
            />
            <View style={styles.circle} />
        </View>
    );
}

function Picture({ thumbnailUrl, coverUrl, lead, title, level = 2, detail, tag, onPress, children }: Props) {
    const [failedUrl, setFailedUrl] = useState<string>();
    const thumbnail = thumbnailUrl === failedUrl ? undefined : thumbnailUrl;
    const { colors } = useTheme();
    const source = useMediaSource(coverUrl);
    return (
        <View style={[styles.picture, { backgroundColor: colors.clip }, children ? styles.onTop : null]}>
            {/* It shows until the cover has loaded, as when she is offline. */}
            <View style={[StyleSheet.absoluteFill, styles.besideWords, styles.standIn]}>
                <Icon name="dumbbell" size={56} color="primary" />
            </View>
            {thumbnail && <Thumbnail url={thumbnail} onError={() => setFailedUrl(thumbnail)} />}
            {/* The cover's plain side is stretched behind it, so that its colour fills a card of any shape. */}
            {!thumbnail && coverUrl && isStarterMedia(coverUrl) && (
                <Image
                    accessible={false}
                    accessibilityLabel=""
                    contentFit="fill"
                    source={source}
                    style={styles.ground}
                />
            )}
            {!thumbnail && coverUrl && (
                <Image
                    accessible={false}
                    accessibilityLabel=""
                    // However tall the words grow, a starter cover's figure stays beside them.
                    contentFit={isStarterMedia(coverUrl) ? "contain" : "cover"}
                    contentPosition="right bottom"
                    source={source}
                    // Only a starter cover is known to leave its left half plain for the words.
                    style={[StyleSheet.absoluteFill, !isStarterMedia(coverUrl) && styles.besideWords]}
                />
            )}
            <View style={styles.words}>
                {lead ? (
                    <Text variant="caption" style={styles.line}>
                        {lead}
                    </Text>
                ) : null}
                <Text
                    variant="figure"
                    style={styles.title}
                    role={onPress ? "none" : "heading"}
                    aria-level={onPress ? undefined : level}
                >
                    {title}
                </Text>
                {detail ? (
                    <Text variant="caption" style={styles.line}>
                        {detail}
                    </Text>
                ) : null}
                {tag ? (
                    <Text variant="caption" bold style={styles.title}>
                        {tag}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const WORDS_WIDTH = "58%";

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    picture: { minHeight: 150, borderRadius: radius.card, overflow: "hidden" },
    onTop: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    besideWords: { left: WORDS_WIDTH },
    standIn: { alignItems: "center", justifyContent: "center", opacity: 0.35 },
    ground: { position: "absolute", top: 0, bottom: 0, left: 0, width: "400%" },
    thumbnail: { position: "absolute", right: spacing.xs, bottom: spacing.xs, width: "40%", height: 138 },
    circle: {
        position: "absolute",
        right: "-3%",
        bottom: -20,
        width: "48%",
        maxWidth: 180,
        aspectRatio: 1,
        borderRadius: radius.round,
        backgroundColor: lightTheme.colors.primary,
        opacity: 0.08,
    },
    words: { width: WORDS_WIDTH, padding: spacing.card, paddingRight: spacing.xs, gap: spacing.xs },
    // Covers are light in both themes.
    title: { color: lightTheme.colors.onTint },
    line: { color: lightTheme.colors.text },
    below: { padding: spacing.card, gap: 6 },
});
