import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { sizes, spacing, useTheme } from "@/styles/theme";
import { Cue } from "./cue";
import { cueLines } from "./words";

type Props = { title: string; cues: string; onRetry?: () => void };

/** Takes a clip's place, with the cues that are not already under the exercise's name. */
export function ClipNotice({ title, cues, onRetry }: Props) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <View style={[StyleSheet.absoluteFill, styles.notice, { backgroundColor: colors.tint }]}>
            <ScrollView nestedScrollEnabled tabIndex={0} contentContainerStyle={styles.content}>
                <View style={styles.title}>
                    <Icon name="video-slash" color="onTint" />
                    <Text variant="strong" color="onTint" style={styles.words}>
                        {title}
                    </Text>
                </View>
                {cueLines(cues)
                    .slice(1)
                    .map((line, index) => (
                        <Cue key={index} line={line} />
                    ))}
                {onRetry && <Button variant="text" label={t("retry")} onPress={onRetry} />}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { paddingTop: sizes.touch + spacing.lg },
    content: { gap: 6, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
    title: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    words: { flexShrink: 1 },
});
