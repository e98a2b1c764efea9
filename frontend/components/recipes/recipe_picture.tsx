import { Image } from "expo-image";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "@/components/general/icon";
import { useMediaSource } from "@/state/hooks";
import { radius, useTheme } from "@/styles/theme";

type Props = { url: string | null | undefined; style: StyleProp<ViewStyle> };

/** The icon beneath shows when there is no picture, or it was never loaded before going offline. */
export function RecipePicture({ url, style }: Props) {
    const { colors } = useTheme();
    const source = useMediaSource(url);
    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: colors.tint }, style]}>
            <Icon name="utensils" size={22} color="onTint" />
            {url ? (
                <Image
                    source={source}
                    accessibilityLabel=""
                    recyclingKey={url}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: "center", justifyContent: "center", borderRadius: radius.card, overflow: "hidden" },
});
