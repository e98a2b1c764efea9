import { router, useNavigation, type Href } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ask } from "@/util/ask";

/** Asks before a screen with unsaved changes is left in any way. It returns the way out after a save. */
export function useLeaveGuard(unsaved: boolean, parent: Href): () => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const saved = useRef(false);

    usePreventRemove(unsaved, async ({ data }) => {
        const choices = [{ label: t("unsaved.discard"), value: true, variant: "danger" }] as const;
        if (saved.current || (await ask({ title: t("unsaved.title"), choices, cancel: t("unsaved.keep") })))
            navigation.dispatch(data.action);
    });

    // The navigator hears of neither a closing browser tab nor, in time, the browser's Back button.
    useEffect(() => {
        if (!unsaved || Platform.OS !== "web") return;
        const listening = new AbortController();
        const { signal } = listening;

        function stay(event: NavigateEvent) {
            if (saved.current || !navigation.isFocused()) return;
            if (event.navigationType !== "traverse" || !event.cancelable) return;
            event.preventDefault();
            navigation.goBack();
        }

        window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
        window.navigation?.addEventListener("navigate", stay, { signal });
        return () => listening.abort();
    }, [unsaved, navigation]);

    return () => {
        saved.current = true;
        router.dismissTo(parent);
    };
}
