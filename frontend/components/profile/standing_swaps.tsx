import type { StandingSwap } from "@fitness/core/contract/swaps";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { ExerciseThumbnail } from "@/components/general/exercise_thumbnail";
import { IconButton } from "@/components/general/icon_button";
import { Rows } from "@/components/general/row";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { toast } from "@/components/general/toast";
import { useAccount, useContent, useHasAccess, useRows } from "@/state/hooks";
import { spacing } from "@/styles/theme";

export function StandingSwaps() {
    const { t } = useTranslation(["profile", "common"]);
    const account = useAccount();
    const { exercises } = useContent();
    const canChange = useHasAccess();
    const swaps = [...useRows("standingSwaps")].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    const nameOf = (id: string) => exercises.get(id)?.name ?? t("swaps.unnamed");

    async function remove({ exerciseId, replacementId }: StandingSwap) {
        await account.write("DELETE /swaps/:exerciseId", { exerciseId });
        const undo = () =>
            account.write("PUT /swaps/:exerciseId", { exerciseId, replacementId }).catch(showFailure);
        toast(t("swaps.removed"), { action: { label: t("common:undo"), onPress: undo } });
    }

    return (
        <Card title={t("swaps.title")} style={styles.card}>
            {swaps.length === 0 && <Text variant="caption">{t("swaps.none")}</Text>}
            <Rows>
                {swaps.map((swap) => (
                    <View key={swap.exerciseId} style={styles.row}>
                        <ExerciseThumbnail exerciseId={swap.replacementId} />
                        <View style={styles.words}>
                            <Text>{nameOf(swap.replacementId)}</Text>
                            <Text variant="caption">
                                {t("swaps.insteadOf", { name: nameOf(swap.exerciseId) })}
                            </Text>
                        </View>
                        {canChange && (
                            <IconButton
                                icon="xmark"
                                color="muted"
                                label={t("swaps.remove", { name: nameOf(swap.exerciseId) })}
                                onPress={() => remove(swap).catch(showFailure)}
                            />
                        )}
                    </View>
                ))}
            </Rows>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: spacing.sm },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
    words: { flex: 1 },
});
