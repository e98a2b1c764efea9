import { openBrowserAsync } from "expo-web-browser";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { API_URL } from "@/api/address";
import { Button, ButtonRow } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { billing } from "@/state/billing";
import { spacing } from "@/styles/theme";
import { openManage } from "./open_manage";
import type { StoreAction } from "./use_store_action";

/** Restore and Manage, and the links that both stores ask for. `inOneLine` draws all four as links. */
export function StoreLinks({
    action: { busy, run },
    inOneLine,
}: {
    action: StoreAction;
    inOneLine?: boolean;
}) {
    const { t } = useTranslation("billing");
    const restore = {
        label: t("restore"),
        busy: busy === "restore",
        disabled: busy === "purchase",
        onPress: () => run("restore", billing.restore),
    };
    const manage = { label: t("manage"), onPress: openManage };
    const legal = (["terms", "privacy"] as const).map((page) => ({
        label: t(page),
        onPress: () => void openBrowserAsync(`${API_URL}/legal/${page}`).catch(showFailure),
    }));
    return (
        <>
            {!inOneLine && (
                <ButtonRow>
                    <Button variant="outline" {...restore} />
                    <Button variant="outline" {...manage} />
                </ButtonRow>
            )}
            <View style={styles.links}>
                {(inOneLine ? [restore, manage, ...legal] : legal).map((link, place) => (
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
    links: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        columnGap: spacing.xs,
    },
});
