import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ask } from "@/components/general/ask";

/** Asks before any way of leaving the screen throws unsaved changes away. */
export function useLeaveGuard(unsaved: boolean): void {
    const { t } = useTranslation("admin");
    const navigation = useNavigation();

    usePreventRemove(unsaved, async ({ data }) => {
        const discard = { label: t("leave.discard"), value: true, variant: "danger" } as const;
        if (await ask({ title: t("leave.title"), choices: [discard], cancel: t("keepEditing") }))
            navigation.dispatch(data.action);
    });

    useEffect(() => {
        if (!unsaved || Platform.OS !== "web") return;
        const warn = (event: Event) => event.preventDefault();
        window.addEventListener("beforeunload", warn);
        return () => window.removeEventListener("beforeunload", warn);
    }, [unsaved]);
}
