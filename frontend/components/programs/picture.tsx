import { Image, type ImageProps, type ImageStyle } from "expo-image";
import { useMediaUrl } from "@/state/hooks";
import { radius, useTheme } from "@/styles/theme";

type Props = { url: string | null; style: ImageStyle } & Pick<ImageProps, "contentFit" | "contentPosition">;

/** A cover or a thumbnail, which the words beside it name. Its ground holds the place while offline. */
export function Picture({ url, style, ...fit }: Props) {
    const { colors } = useTheme();
    const uri = useMediaUrl(url);
    return (
        <Image
            {...fit}
            accessible={false}
            accessibilityLabel=""
            // The address carries a key that changes, which must not empty the cache.
            source={url ? { uri, cacheKey: url } : null}
            style={[{ backgroundColor: colors.tint, borderRadius: radius.card }, style]}
        />
    );
}

/** Thumbnails differ in shape, so each is shown whole on the colour of its own ground. */
export function Thumbnail({ url, style }: Pick<Props, "url" | "style">) {
    const { colors } = useTheme();
    return <Picture url={url} contentFit="contain" style={{ backgroundColor: colors.clip, ...style }} />;
}
