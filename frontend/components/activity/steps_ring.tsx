import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Ring } from "@/components/general/ring";
import { Text } from "@/components/general/text";
import { formatNumber } from "@/util/format";

/** The ring and the words in it grow together with large text, and only a little. */
const GROWTH = 1.25;
const SIZE = 120;

export function StepsRing({ steps, goal, label }: { steps: number; goal: number; label: string }) {
    const { t } = useTranslation("activity");
    const { fontScale } = useWindowDimensions();
    return (
        <Ring
            progress={steps / goal}
            label={label}
            size={Math.round(SIZE * Math.min(Math.max(1, fontScale), GROWTH))}
        >
            <Text variant="figure" role="none" maxFontSizeMultiplier={GROWTH}>
                {formatNumber(steps)}
            </Text>
            <Text variant="small" center maxFontSizeMultiplier={GROWTH}>
                {t("today.ofSteps", { goal })}
            </Text>
        </Ring>
    );
}
