import { useEffect, useRef } from "react";
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View, type Animated } from "react-native";
import FlashMessage from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";
import { useReducedMotion } from "@/util/use_reduced_motion";
import { Banner } from "./banner";
import { clearToast, useToast, type Toast } from "./toast";

const READ_MS = 4000;
const ACT_MS = 8000;

const fade = (opacity: Animated.Value) => ({ opacity });

export function ToastView({ toast, inSheet }: { toast: Toast; inSheet: boolean }) {
    const flash = useRef<FlashMessage>(null);
    const still = useReducedMotion();
    const { top } = useSafeAreaInsets();
    const floor = useToast((state) => state.floor);
    const low = floor !== undefined && !inSheet && !Keyboard.isVisible();

    // The timer is ours, as the library's would outlive a toast that moves out of a closing sheet.
    useEffect(() => {
        flash.current?.showMessage({ message: toast.message });
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(clearToast, toast.action || toast.tone === "danger" ? ACT_MS : READ_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <FlashMessage
            ref={flash}
            position={low ? { bottom: floor.height + spacing.sm } : { top: top + spacing.sm }}
            transitionConfig={fade}
            accessible={false}
            canRegisterAsDefault={false}
            autoHide={false}
            animated={!still}
            MessageComponent={ToastBody}
        />
    );
}

function ToastBody() {
    const toast = useToast((state) => state.current);
    const { colors } = useTheme();
    if (!toast) return null;
    const { message, tone, action } = toast;

    function act() {
        clearToast();
        action?.onPress();
    }

    return (
        <Pressable accessible={false} tabIndex={-1} onPress={clearToast} style={styles.place}>
            <View style={{ borderRadius: radius.card, boxShadow: `0 4px 14px ${colors.shadow}` }}>
                <Banner
                    message={message}
                    tone={tone}
                    action={action && { label: action.label, onPress: act }}
                />
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    place: { width: "100%", maxWidth: sizes.page, alignSelf: "center", paddingHorizontal: spacing.lg },
});
