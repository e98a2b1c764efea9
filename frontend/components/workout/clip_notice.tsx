import { cuesOf } from "@fitness/core/content/cues";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { sizes, spacing, useTheme } from "@/styles/theme";

type Props = { title: string; cues: string; onRetry?: () => void };

/** Takes a clip's place, with the cues that are not already under the exercise's name. */
export function ClipNotice({ title, cues, onRetry }: Props) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <View style={[StyleSheet.absoluteFill, styles.notice, { backgroundColor: colors.tint }]}>
            <ScrollView nestedScrollEnabled tabIndex={0} contentContainerStyle={styles.content}>
                <Title title={title} />
                {cuesOf(cues)
                    .slice(1)
                    .map(({ label, text }, index) => (
                        <Text key={index}>
                            {label && <Text bold>{label}: </Text>}
                            {text}
                        </Text>
                    ))}
                {onRetry && <Button variant="text" label={t("retry")} onPress={onRetry} />}
            </ScrollView>
        </View>
    );
}

/** Lies along the foot of a clip's picture. */
export function BriefClipNotice({ title }: { title: string }) {
    const { colors } = useTheme();
    return (
        <View style={[styles.brief, { backgroundColor: colors.tint }]}>
            <Title title={title} />
        </View>
    );
}

function Title({ title }: { title: string }) {
    return (
        <View style={styles.title}>
            <Icon name="video-slash" color="onTint" />
            <Text variant="strong" color="onTint" style={styles.words}>
                {title}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { paddingTop: sizes.touch + spacing.lg },
    brief: { position: "absolute", left: 0, right: 0, bottom: 0, padding: spacing.sm },
    content: { gap: 6, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
    title: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    words: { flexShrink: 1 },
});
