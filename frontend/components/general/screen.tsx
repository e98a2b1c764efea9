import { router, type Href } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { NavigationContext } from "expo-router/react-navigation";
import { createContext, use, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing, useTheme, type ColorName } from "@/styles/theme";
import { IconButton } from "./icon_button";
import { Text } from "./text";
import { ToastFloor } from "./toast_floor";

/** The banner of every screen below the provider that names none of its own. */
export const ScreenBanner = createContext<ReactNode>(null);

type HeaderProps = {
    title?: string;
    subtitle?: string;
    /** `true` goes back, an address is where to go when no screen lies beneath, and a function takes over. */
    back?: boolean | Href | (() => void);
    right?: ReactNode;
};

type Props = HeaderProps & {
    /** Turn it off when the screen holds a list that scrolls by itself. */
    scroll?: boolean;
    scrollRef?: Ref<ScrollView>;
    ground?: ColorName;
    banner?: ReactNode;
    /** Stays in view under the content and above the keyboard. */
    footer?: ReactNode;
    onRefresh?: () => void;
    refreshing?: boolean;
    testID?: string;
    children?: ReactNode;
};

export function Screen({
    scroll = true,
    scrollRef,
    ground = "ground",
    banner,
    footer,
    onRefresh,
    refreshing = false,
    testID,
    children,
    ...header
}: Props) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const sharedBanner = use(ScreenBanner);
    const tabBarHeight = use(BottomTabBarHeightContext);
    const aboveTabBar = tabBarHeight !== undefined;
    const [footerHeight, setFooterHeight] = useState(0);
    const end = { paddingBottom: spacing.lg + (aboveTabBar ? 0 : insets.bottom) };
    const page = [styles.column, styles.page, !footer && end];
    const content = (
        <>
            {banner === undefined ? sharedBanner : banner}
            <Header {...header} />
            {children}
        </>
    );
    return (
        <KeyboardAvoidingView
            behavior="padding"
            testID={testID}
            style={[styles.fill, { backgroundColor: colors[ground], paddingTop: insets.top }]}
        >
            {scroll ? (
                <ScrollView
                    ref={scrollRef}
                    contentContainerStyle={page}
                    keyboardShouldPersistTaps="handled"
                    refreshControl={
                        onRefresh && (
                            <RefreshControl
                                refreshing={refreshing}
                                onRefresh={onRefresh}
                                tintColor={colors.primary}
                            />
                        )
                    }
                >
                    {content}
                </ScrollView>
            ) : (
                <View style={[page, styles.fill, aboveTabBar && styles.flush]}>{content}</View>
            )}
            {footer ? (
                <View
                    style={[styles.column, styles.footer, end]}
                    onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                >
                    {footer}
                </View>
            ) : null}
            {aboveTabBar && <ToastFloor height={tabBarHeight + (footer ? footerHeight : 0)} />}
        </KeyboardAvoidingView>
    );
}

function Header({ title, subtitle, back, right }: HeaderProps) {
    const { t } = useTranslation();
    const stack = use(NavigationContext);
    if (!title && !back && !right) return null;

    function goBack() {
        if (typeof back === "function") back();
        // The router could also go back to another tab, which would leave this one stuck on a linked screen.
        else if (stack?.getState().index) router.back();
        else router.replace(typeof back === "boolean" || !back ? "/" : back);
    }

    return (
        <View>
            {back ? (
                <View style={[styles.line, styles.bar]}>
                    <IconButton icon="chevron-left" label={t("back")} onPress={goBack} />
                    <View style={styles.line}>{right}</View>
                </View>
            ) : null}
            <View style={styles.line}>
                <View style={styles.fill}>
                    {title ? (
                        <Text variant={back || title.length > SHORT_TITLE ? "title" : "display"}>
                            {title}
                        </Text>
                    ) : null}
                </View>
                {!back && right}
            </View>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
    );
}

/** The most letters that fit a narrow phone at the largest size, beside an action. */
const SHORT_TITLE = 8;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: {
        width: "100%",
        maxWidth: sizes.page,
        alignSelf: "center",
        paddingHorizontal: spacing.lg,
        gap: spacing.md,
    },
    page: { flexGrow: 1, paddingTop: spacing.lg, paddingBottom: spacing.sm },
    flush: { paddingBottom: 0 },
    footer: { paddingTop: spacing.sm },
    line: { flexDirection: "row", alignItems: "center" },
    bar: { justifyContent: "space-between", marginLeft: -14, marginTop: -spacing.sm },
});
