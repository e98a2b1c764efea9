import { useTranslation } from "react-i18next";
import { Ring } from "@/components/general/ring";
import { Text } from "@/components/general/text";
import { formatNumber } from "@/util/format";

/** The ring keeps its size, so the words in it grow only a little. */
const GROWTH = 1.15;

export function StepsRing({ steps, goal, label }: { steps: number; goal: number; label: string }) {
    const { t } = useTranslation("activity");
    return (
        <Ring progress={steps / goal} label={label} size={120}>
            <Text variant="figure" role="none" maxFontSizeMultiplier={GROWTH}>
                {formatNumber(steps)}
            </Text>
            <Text variant="small" center maxFontSizeMultiplier={GROWTH}>
                {t("today.ofSteps", { goal })}
            </Text>
        </Ring>
    );
}
