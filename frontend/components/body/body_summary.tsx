import { seriesOf } from "@fitness/core/body/measures";
import { unitOf } from "@fitness/core/units";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { useRows, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { Trend } from "./trend";

export function BodySummary() {
    const { t } = useTranslation("body");
    const { unitSystem } = useUser();
    const entries = useRows("bodyEntries");
    const weights = useMemo(() => seriesOf(entries, "weightKg"), [entries]);
    return (
        <Card onPress={() => router.push("/progress/body")} style={styles.card}>
            <View style={styles.words}>
                <Text variant="subheading">{t("title")}</Text>
                {weights.length > 0 ? (
                    <Trend series={weights} unit={unitOf("weight", unitSystem)} />
                ) : (
                    <Text color="muted">{t("empty.title")}</Text>
                )}
            </View>
            <Icon name="chevron-right" size={12} color="muted" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center" },
    words: { flex: 1, gap: spacing.xs },
});
