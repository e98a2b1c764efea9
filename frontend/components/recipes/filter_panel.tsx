import { DIFFICULTIES } from "@fitness/core/content_kinds";
import { KCAL_FILTER, TIME_FILTER, type RecipeFilters } from "@fitness/core/recipes/search";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { ChipGroup } from "@/components/general/chip_group";
import { Rows } from "@/components/general/row";
import { Select } from "@/components/general/select";

const steps = (from: number, to: number, step: number) =>
    Array.from({ length: (to - from) / step + 1 }, (_, place) => from + place * step);

const KCAL_STEPS = steps(KCAL_FILTER.min, KCAL_FILTER.max, 50);
const TIME_STEPS = [...steps(TIME_FILTER.min, 60, 5), ...steps(75, TIME_FILTER.max, 15)];

type Props = { filters: RecipeFilters; onChange: (change: RecipeFilters) => void };

export function FilterPanel({ filters, onChange }: Props) {
    const { t } = useTranslation("recipes");
    const { minKcal = KCAL_FILTER.min, maxKcal = KCAL_FILTER.max } = filters;

    const limit = (
        name: "minKcal" | "maxKcal" | "maxTimeMin",
        unit: "kcal" | "minutes",
        values: number[],
    ) => (
        <Select<number | "any">
            label={t(`search.${name}`)}
            options={[
                { value: "any", label: t("search.any") },
                ...values.map((value) => ({ value, label: t(unit, { value }) })),
            ]}
            value={filters[name] ?? "any"}
            onChange={(value) => onChange({ [name]: value === "any" ? undefined : value })}
        />
    );

    return (
        <Card>
            <Rows>
                {limit(
                    "minKcal",
                    "kcal",
                    KCAL_STEPS.filter((kcal) => kcal <= maxKcal),
                )}
                {limit(
                    "maxKcal",
                    "kcal",
                    KCAL_STEPS.filter((kcal) => kcal >= minKcal),
                )}
                {limit("maxTimeMin", "minutes", TIME_STEPS)}
            </Rows>
            <ChipGroup
                label={t("difficulty.label")}
                showLabel
                layout="fill"
                options={(["any", ...DIFFICULTIES] as const).map((value) => ({
                    value,
                    label: t(`difficulty.${value}`),
                }))}
                value={filters.difficulty ?? "any"}
                onChange={(value) => onChange({ difficulty: value === "any" ? undefined : value })}
            />
        </Card>
    );
}
