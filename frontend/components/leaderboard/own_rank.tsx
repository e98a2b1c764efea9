import type { Leaderboard } from "@fitness/core/contract/endpoints/leaderboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ask } from "@/util/ask";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { useAccount, useUser } from "@/state/hooks";
import { spacing, useTheme } from "@/styles/theme";
import { RankRow } from "./rank_row";
import { useListing } from "./use_listing";

const NOTE_ICONS = { listed: "star", hidden: "eye-slash", joining: "clock", leaving: "clock" } as const;

/** Her own row, which stays in view under the board. */
export function OwnRank({ rank, points }: Leaderboard["me"]) {
    const { t } = useTranslation("leaderboard");
    const { colors } = useTheme();
    const account = useAccount();
    const { nickname, leaderboardOptIn } = useUser();
    const listing = useListing();
    const choose = (listed: boolean) =>
        account.write("PATCH /me", { leaderboardOptIn: listed }).catch(showFailure);

    async function joinIfSure() {
        const sure = await ask({
            title: t("joinQuestion"),
            message: t("joinHelp", { nickname }),
            choices: [{ label: t("joinAnswer"), value: true }],
        });
        if (sure) await choose(true);
    }

    if (listing === "barred") return <Banner icon="eye-slash" message={t("listing.barred")} />;
    return (
        <>
            <Card style={[styles.card, { borderColor: colors.primary }]}>
                <RankRow hers rank={rank} nickname={nickname ?? ""} points={points} testID="own-rank" />
                {(listing !== "listed" || points === 0) && (
                    <View style={styles.note}>
                        <Icon name={NOTE_ICONS[listing]} size={12} color="muted" />
                        <Text variant="caption" style={styles.words}>
                            {t(listing === "listed" ? "noPoints" : `listing.${listing}`)}
                        </Text>
                    </View>
                )}
            </Card>
            {leaderboardOptIn ? (
                <Button variant="text" label={t("leave")} onPress={() => choose(false)} />
            ) : (
                <Button label={t("join")} onPress={joinIfSure} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, borderWidth: 2, paddingHorizontal: spacing.card - 2, paddingVertical: spacing.xs },
    note: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        marginTop: -spacing.xs,
        paddingBottom: spacing.sm,
    },
    words: { flex: 1 },
});
