import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { recapAddress } from "@/components/schedule/recap_address";
import { spacing } from "@/styles/theme";

export function FinishedCard({
    run: { schedule, done },
    onDismiss,
}: {
    run: ProgramRun;
    onDismiss: () => void;
}) {
    const { t } = useTranslation(["home", "common"]);
    return (
        <Card>
            <View style={styles.trophy}>
                <Icon name="star" size={14} color="accent" />
                <Icon name="trophy" size={44} color="medal" />
                <Icon name="star" size={14} color="primary" />
            </View>
            <Text variant="heading" center>
                {t("finished.title", { title: schedule.programTitle })}
            </Text>
            <Text center>{t("finished.message", { count: done })}</Text>
            <Button
                label={t("finished.seeRecap")}
                onPress={() => router.push(recapAddress(schedule.id))}
                style={{ marginTop: spacing.xs }}
            />
            <View style={styles.close}>
                <IconButton icon="xmark" color="muted" label={t("common:close")} onPress={onDismiss} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    trophy: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.md },
    close: { position: "absolute", top: 0, right: 0 },
});
