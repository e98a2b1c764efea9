import type { Point } from "@fitness/core/body/measures";
import { fromStored, type Unit } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/general/text";
import { formatDate, formatQuantity } from "@/util/format";

/** The latest figure of a series, and how far it is from the first. Neither direction is praised. */
export function Trend({ series, unit }: { series: readonly Point[]; unit: Unit }) {
    const { t } = useTranslation("body");
    const [first, last] = [series[0], series.at(-1)];
    if (!first || !last) return null;
    const change = last.value - first.value;
    const direction = fromStored(change, unit) === 0 ? "level" : change > 0 ? "up" : "down";
    return (
        <View>
            <Text variant="heading" role="none">
                {formatQuantity(last.value, unit)}
            </Text>
            <Text variant="caption">
                {t(`trend.${first === last ? "single" : direction}`, {
                    amount: formatQuantity(Math.abs(change), unit),
                    date: formatDate(first.date, "withYear"),
                })}
            </Text>
        </View>
    );
}
