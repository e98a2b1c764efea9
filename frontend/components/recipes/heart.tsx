import type { Recipe } from "@fitness/core/contract/content";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";
import { showFailure } from "@/components/general/show_failure";
import { Touchable } from "@/components/general/touchable";
import { useAccount, useMember } from "@/state/hooks";
import { radius, useTheme } from "@/styles/theme";

// Drawn here because the icon font has no outlines, and on and off must differ by more than colour.
const SHAPE = "M12 20.5 4.4 12.9a5 5 0 0 1 7.1-7.1l.5.5.5-.5a5 5 0 0 1 7.1 7.1Z";

export function Heart({ recipe: { id, title } }: { recipe: Recipe }) {
    const { t } = useTranslation("recipes");
    const { colors } = useTheme();
    const account = useAccount();
    const saved = useMember((data) => id in data.tables.favourites);
    const toggle = () =>
        account.write("PUT /favourites/:recipeId", { recipeId: id, saved: !saved }).catch(showFailure);
    return (
        <Touchable
            role="checkbox"
            aria-checked={saved}
            aria-label={t("favourites.heart", { title })}
            onPress={toggle}
            style={styles.heart}
        >
            <Svg width={26} height={26} viewBox="0 0 24 24">
                <Path
                    d={SHAPE}
                    fill={saved ? colors.primary : "none"}
                    stroke={colors.primary}
                    strokeWidth={1.8}
                    strokeLinejoin="round"
                />
            </Svg>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    heart: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
