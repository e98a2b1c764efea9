import { useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import FlashMessage from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";
import { useReducedMotion } from "@/util/use_reduced_motion";
import { Banner } from "./banner";
import { useToast, type Toast } from "./toast";

const READ_MS = 4000;
const ACT_MS = 8000;

const clear = () => useToast.setState({ current: undefined });

export function ToastView({ toast }: { toast: Toast }) {
    const flash = useRef<FlashMessage>(null);
    const still = useReducedMotion();

    // The timer is ours, as the library's would outlive a toast that moves out of a closing sheet.
    useEffect(() => {
        flash.current?.showMessage({ message: toast.message });
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(clear, toast.action || toast.tone === "danger" ? ACT_MS : READ_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <FlashMessage
            ref={flash}
            position="top"
            accessible={false}
            canRegisterAsDefault={false}
            autoHide={false}
            animated={!still}
            onPress={clear}
            MessageComponent={ToastBody}
        />
    );
}

function ToastBody() {
    const toast = useToast((state) => state.current);
    const { colors } = useTheme();
    const { top } = useSafeAreaInsets();
    if (!toast) return null;
    const { message, tone, action } = toast;

    function act() {
        clear();
        action?.onPress();
    }

    return (
        <View style={[styles.place, { marginTop: top + spacing.sm }]}>
            <View style={{ borderRadius: radius.card, boxShadow: `0 4px 14px ${colors.shadow}` }}>
                <Banner
                    message={message}
                    tone={tone}
                    action={action && { label: action.label, onPress: act }}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    place: { width: "100%", maxWidth: sizes.page, alignSelf: "center", paddingHorizontal: spacing.lg },
});
