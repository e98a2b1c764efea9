import RenderHTML, { defaultSystemFonts, type MixedStyleRecord } from "@native-html/render";
import { useMemo } from "react";
import { Linking, useWindowDimensions } from "react-native";
import { showFailure } from "@/components/general/show_failure";
import { fontFamily, spacing, typeScale, useTheme, type Colors } from "@/styles/theme";
import { articleHtml } from "./article_html";

// A list of families in one string is no name that the renderer would match.
const FONTS = [...fontFamily.split(", "), ...defaultSystemFonts];
const RENDERERS = {
    a: { onPress: (_event: unknown, href: string) => void Linking.openURL(href).catch(showFailure) },
};

function stylesIn(colors: Colors) {
    const heading = { marginTop: spacing.card, marginBottom: spacing.sm };
    const section = { ...typeScale.figure, ...heading, color: colors.primary };
    const block = { marginTop: 0, marginBottom: 12 };
    return {
        baseStyle: { fontFamily, fontSize: 16, lineHeight: 24, color: colors.text },
        tagsStyles: {
            h1: section,
            h2: section,
            h3: { ...typeScale.subheading, ...heading },
            p: block,
            ul: block,
            ol: block,
            li: { marginBottom: spacing.xs, paddingLeft: spacing.xs },
            a: { color: colors.primary, textDecorationColor: colors.primary },
            blockquote: {
                ...block,
                marginHorizontal: 0,
                paddingLeft: 12,
                borderLeftWidth: 3,
                borderLeftColor: colors.primary,
            },
            hr: { backgroundColor: colors.hairline },
        } satisfies MixedStyleRecord,
    };
}

/** Only the reader imports this, which keeps the parser and the renderer off every other screen. */
export function ArticleBody({ markdown }: { markdown: string }) {
    const { colors } = useTheme();
    const { width } = useWindowDimensions();
    const source = useMemo(() => ({ html: articleHtml(markdown) }), [markdown]);
    const styles = useMemo(() => stylesIn(colors), [colors]);
    return (
        <RenderHTML
            source={source}
            contentWidth={width}
            systemFonts={FONTS}
            renderersProps={RENDERERS}
            {...styles}
        />
    );
}
