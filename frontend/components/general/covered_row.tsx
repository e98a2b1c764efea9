import { useState, type ComponentProps, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { sizes, useTheme } from "@/styles/theme";
import { Row } from "./row";

/** Lays a system control, unseen, over a CoveredRow. TalkBack skips views with no opacity at all. */
export const cover = {
    position: "absolute",
    top: 0,
    left: 0,
    width: "100%",
    height: "100%",
    opacity: Platform.OS === "android" ? 0.01 : 0,
} as const;

/** A row in our look, whose taps and focus go to the system control that covers it. */
export function CoveredRow({ children, ...row }: ComponentProps<typeof Row> & { children: ReactNode }) {
    const { colors } = useTheme();
    const [focused, setFocused] = useState(false);
    return (
        <View
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[
                { minHeight: sizes.touch, justifyContent: "center" },
                focused && { boxShadow: `0 2px 0 ${colors.primary}` },
            ]}
        >
            <View aria-hidden>
                <Row {...row} />
            </View>
            {children}
        </View>
    );
}
