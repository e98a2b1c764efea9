import { opensApp } from "@fitness/core/access/entitlement";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { Screen } from "@/components/general/screen";
import { SyncBanner } from "@/components/sync/sync_banner";
import { useAccount, useMember } from "@/state/hooks";
import { usePlayerState } from "@/state/workout_under_way";
import { sizes, spacing } from "@/styles/theme";
import { BlurredBackdrop } from "./blurred_backdrop";

/** True while the phone asks the server about a plan that was set to renew since they last spoke. */
function useCheckingRenewal(): boolean {
    const account = useAccount();
    const inDoubt = useMember(({ entitlement }) => entitlement.willRenew && opensApp(entitlement.status));
    const connection = useStore(account.network, (network) => network.connection);
    const [asked, setAsked] = useState(false);
    useEffect(() => {
        if (inDoubt) void account.sync().then(() => setAsked(true));
    }, [account, inDoubt]);
    return inDoubt && !asked && connection === "fine";
}

export function Lock() {
    const { t } = useTranslation("billing");
    const { top } = useSafeAreaInsets();
    const isNew = useMember((data) => data.entitlement.status === "none");
    const resumable = usePlayerState(({ active }) => active !== null);
    if (useCheckingRenewal()) {
        return (
            <Screen>
                <Loading />
            </Screen>
        );
    }
    return (
        <View testID="lock" style={styles.fill}>
            <BlurredBackdrop />
            <ScrollView style={{ marginTop: top }} contentContainerStyle={styles.page}>
                <SyncBanner />
                <Card style={styles.card}>
                    <EmptyState
                        icon="lock"
                        title={t(isNew ? "gate.none" : "gate.expired")}
                        message={t("gate.message")}
                    />
                    <Button label={t("gate.seePlans")} onPress={() => router.push("/paywall")} />
                    {resumable && (
                        <Button
                            variant="outline"
                            label={t("gate.resume")}
                            onPress={() => router.push("/workout")}
                        />
                    )}
                    <Button
                        variant="text"
                        label={t("paywall.history")}
                        onPress={() => router.navigate("/progress")}
                    />
                </Card>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    page: {
        flexGrow: 1,
        width: "100%",
        maxWidth: sizes.page,
        alignSelf: "center",
        justifyContent: "center",
        gap: spacing.md,
        padding: spacing.xl,
    },
    card: { paddingTop: 0, gap: spacing.sm },
});
