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

    // The navigator hears of neither a closing browser tab nor, in time, the browser's Back button.
    useEffect(() => {
        if (!unsaved || Platform.OS !== "web") return;
        const listening = new AbortController();
        const { signal } = listening;

        function stay(event: NavigateEvent) {
            if (event.navigationType !== "traverse" || !event.cancelable || !navigation.isFocused()) return;
            event.preventDefault();
            navigation.goBack();
        }

        window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
        window.navigation?.addEventListener("navigate", stay, { signal });
        return () => listening.abort();
    }, [unsaved, navigation]);
}
