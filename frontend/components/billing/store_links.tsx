import { openBrowserAsync } from "expo-web-browser";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { API_URL } from "@/api/address";
import { Button, ButtonRow, type Action } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { billing } from "@/state/billing";
import { openManage } from "./open_manage";
import type { StoreAction } from "./use_store_action";

/** Restore and Manage, above the links that both stores ask for. `first` is one more link. */
export function StoreLinks({ action: { busy, run }, first }: { action: StoreAction; first?: Action }) {
    const { t } = useTranslation("billing");
    const legal = (["terms", "privacy"] as const).map((page) => ({
        label: t(page),
        onPress: () => void openBrowserAsync(`${API_URL}/legal/${page}`).catch(showFailure),
    }));
    return (
        <>
            <ButtonRow>
                <Button
                    variant="outline"
                    label={t("restore")}
                    busy={busy === "restore"}
                    disabled={busy === "purchase"}
                    onPress={() => run("restore", billing.restore)}
                />
                <Button variant="outline" label={t("manage")} onPress={openManage} />
            </ButtonRow>
            <View style={styles.links}>
                {(first ? [first, ...legal] : legal).map((link, place) => (
                    <Fragment key={link.label}>
                        {place > 0 && (
                            <Text aria-hidden color="primary">
                                ·
                            </Text>
                        )}
                        <Button variant="text" {...link} />
                    </Fragment>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
});
