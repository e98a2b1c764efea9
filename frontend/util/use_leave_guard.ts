import { router, useNavigation, type Href } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ask } from "@/components/general/ask";

/** Asks before a screen with unsaved changes is left in any way. It returns the way out after a save. */
export function useLeaveGuard(unsaved: boolean, parent: Href): () => void {
    const { t } = useTranslation("profile");
    const navigation = useNavigation();
    const saved = useRef(false);

    usePreventRemove(unsaved, async ({ data }) => {
        const choices = [{ label: t("unsaved.discard"), value: true, variant: "danger" }] as const;
        if (saved.current || (await ask({ title: t("unsaved.title"), choices, cancel: t("unsaved.keep") })))
            navigation.dispatch(data.action);
    });

    return () => {
        saved.current = true;
        router.dismissTo(parent);
    };
}
