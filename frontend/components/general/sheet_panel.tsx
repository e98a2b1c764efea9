import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";
import { IconButton } from "./icon_button";
import { Layer } from "./layer";
import { Toasts } from "./overlays";
import { SheetInput } from "./sheet_input";
import { TapShield } from "./tap_shield";
import { Text } from "./text";
import { InputComponentContext } from "./text_field";

export type SheetProps = {
    open: boolean;
    /** She asked to leave. The sheet stays for as long as `open` does, so a form can ask first. */
    onClose: () => void;
    title: string;
    /** Stays in view while the content scrolls. */
    footer?: ReactNode;
    children: ReactNode;
};

const SLIDE = { duration: 220 };
const HANDLE_HEIGHT = 24;

export function SheetPanel({
    open,
    onClose,
    onHidden,
    title,
    footer,
    children,
}: SheetProps & { onHidden: () => void }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const sheet = useRef<BottomSheet>(null);
    const [footerHeight, setFooterHeight] = useState(0);
    const [swipes, setSwipes] = useState(0);
    const hide = useEffectEvent(onHidden);
    const end = insets.bottom + spacing.lg;

    // Also runs after a swipe, to bring the sheet back if its owner kept it open.
    useEffect(() => {
        if (open) return sheet.current?.snapToIndex(0);
        sheet.current?.close();
        const timer = setTimeout(() => hide(), SLIDE.duration);
        return () => clearTimeout(timer);
    }, [open, swipes]);

    function swipedAway() {
        if (!open) return;
        onClose();
        setSwipes((count) => count + 1);
    }

    return (
        <Layer label={title} onBack={onClose}>
            <GestureHandlerRootView
                style={styles.fill}
                onAccessibilityEscape={onClose}
                pointerEvents={open ? "auto" : "none"}
            >
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={onClose}
                    style={[StyleSheet.absoluteFill, open && { backgroundColor: colors.backdrop }]}
                />
                <BottomSheet
                    ref={sheet}
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    enablePanDownToClose
                    enableOverDrag={false}
                    overDragResistanceFactor={0}
                    onClose={swipedAway}
                    animationConfigs={SLIDE}
                    topInset={insets.top}
                    maxDynamicContentSize={height - insets.top - spacing.xl}
                    keyboardBlurBehavior="restore"
                    containerStyle={{ marginHorizontal: Math.max(0, (width - sizes.page) / 2) }}
                    backgroundComponent={Background}
                    handleComponent={Handle}
                >
                    <InputComponentContext value={SheetInput}>
                        <View style={styles.fill}>
                            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                                <View
                                    style={[
                                        styles.content,
                                        { paddingBottom: footer ? footerHeight + spacing.sm : end },
                                    ]}
                                >
                                    <View style={styles.header}>
                                        <Text variant="heading" style={styles.fill}>
                                            {title}
                                        </Text>
                                        <IconButton
                                            icon="xmark"
                                            color="muted"
                                            label={t("close")}
                                            onPress={onClose}
                                        />
                                    </View>
                                    {children}
                                </View>
                            </BottomSheetScrollView>
                            {footer ? (
                                <View
                                    onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                                    style={[
                                        styles.content,
                                        styles.footer,
                                        { backgroundColor: colors.card, paddingBottom: end },
                                    ]}
                                >
                                    {footer}
                                </View>
                            ) : null}
                        </View>
                    </InputComponentContext>
                </BottomSheet>
            </GestureHandlerRootView>
            <Toasts inSheet />
            <TapShield />
        </Layer>
    );
}

// The library's own background and handle announce themselves as sliders that cannot be moved.
function Background() {
    const { colors } = useTheme();
    return <View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: colors.card }]} />;
}

function Handle() {
    const { colors } = useTheme();
    return (
        <View style={styles.handle}>
            <View style={[styles.grip, { backgroundColor: colors.outline }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
    handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
    grip: { width: 40, height: 4, borderRadius: radius.round, opacity: 0.6 },
    header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
    content: { paddingHorizontal: spacing.lg, gap: spacing.md },
    footer: { position: "absolute", left: 0, right: 0, bottom: 0, paddingTop: spacing.sm },
});
