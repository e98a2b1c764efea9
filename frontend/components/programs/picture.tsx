import { Image, type ImageStyle } from "expo-image";
import { useMediaUrl } from "@/state/hooks";
import { radius, useTheme } from "@/styles/theme";

/** A cover or a thumbnail, which the words beside it name. Its ground holds the place while offline. */
export function Picture({ url, style }: { url: string | null; style: ImageStyle }) {
    const { colors } = useTheme();
    const uri = useMediaUrl(url);
    return (
        <Image
            accessible={false}
            accessibilityLabel=""
            // The address carries a key that changes, which must not empty the cache.
            source={url ? { uri, cacheKey: url } : null}
            style={[{ backgroundColor: colors.tint, borderRadius: radius.card }, style]}
        />
    );
}
