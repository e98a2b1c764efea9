import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { radius, spacing, useTheme } from "@/styles/theme";
import type { OpenQuestion } from "@/util/ask";
import { Button } from "./button";
import { Layer } from "./layer";
import { TapShield } from "./tap_shield";
import { Text } from "./text";

export function AskDialog({ title, message, choices, cancel, settle }: OpenQuestion) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const dismiss = () => settle();
    return (
        // It fades also under reduced motion: a browser gives it a role and the focus only when a begun fade ends.
        <Layer fade label={title} onBack={dismiss}>
            <View
                style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
                onAccessibilityEscape={dismiss}
            >
                <View style={[styles.dialog, { backgroundColor: colors.card }]}>
                    <ScrollView contentContainerStyle={styles.content}>
                        <Text variant="figure" color="primary" role="heading">
                            {title}
                        </Text>
                        {message ? <Text>{message}</Text> : null}
                        <View style={styles.choices}>
                            {choices.map(({ label, variant }, place) => (
                                <Button
                                    key={place}
                                    label={label}
                                    variant={variant ?? (place === 0 ? "primary" : "outline")}
                                    onPress={() => settle(place)}
                                />
                            ))}
                            {cancel !== false && (
                                <Button variant="text" label={cancel ?? t("cancel")} onPress={dismiss} />
                            )}
                        </View>
                    </ScrollView>
                </View>
                <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
            </View>
            <TapShield />
        </Layer>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
    dialog: { zIndex: 1, width: "100%", maxWidth: 400, maxHeight: "90%", borderRadius: radius.sheet },
    content: { padding: 20, gap: spacing.sm },
    choices: { gap: spacing.sm, marginTop: spacing.sm },
});
