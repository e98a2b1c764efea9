import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { formatNumber } from "@/util/format";

const PODIUM = 3;

type Props = { rank: number; nickname: string; points: number; hers?: boolean; testID?: string };

export function RankRow({ rank, nickname, points, hers, testID }: Props) {
    const { t } = useTranslation(["leaderboard", "common"]);
    const name = hers ? t("you", { nickname }) : nickname;
    const color = hers ? "primary" : "text";
    return (
        <View
            accessible
            role="group"
            aria-label={t(points > 0 ? "row" : "unranked", {
                rank,
                nickname: name,
                points: t("common:points", { count: points }),
            })}
            testID={testID}
            style={styles.row}
        >
            <Text variant="strong" color={hers ? "primary" : "muted"} style={styles.rank}>
                {points > 0 ? formatNumber(rank) : "–"}
            </Text>
            <View style={styles.name}>
                <Text color={color} bold={hers} numberOfLines={2} style={styles.shrinking}>
                    {name}
                </Text>
                {rank <= PODIUM && points > 0 && <Icon name="medal" size={14} color="medal" />}
            </View>
            <Text variant="strong" color={color}>
                {formatNumber(points)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.md },
    rank: { minWidth: 24 },
    name: { flex: 1, minWidth: 0, flexDirection: "row", alignItems: "center", gap: spacing.xs },
    shrinking: { flexShrink: 1, minWidth: 0 },
});
