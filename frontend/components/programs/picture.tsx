import { Image, type ImageProps, type ImageStyle } from "expo-image";
import { useMediaSource } from "@/state/hooks";
import { radius, useTheme } from "@/styles/theme";

type Props = { url: string | null; style: ImageStyle } & Pick<ImageProps, "contentFit" | "contentPosition">;

/** A cover, which the words beside it name. Its ground holds the place while offline. */
export function Picture({ url, style, ...fit }: Props) {
    const { colors } = useTheme();
    const source = useMediaSource(url);
    return (
        <Image
            {...fit}
            accessible={false}
            accessibilityLabel=""
            source={source}
            style={[{ backgroundColor: colors.tint, borderRadius: radius.card }, style]}
        />
    );
}
