import { i18n } from "@/locales/i18n";
import type { FormValues, ListField } from "./field";

const t = i18n.getFixedT(null, "admin");

const PARTS: Record<ListField["entry"], (values: FormValues) => unknown[]> = {
    workout: ({ items, durationMin, published }) => [
        Array.isArray(items) && t("detail.exercises", { count: items.length }),
        durationMin && t("detail.minutes", { durationMin }),
        !published && t("draft"),
    ],
    exercise: ({ sets, reps, seconds, block }) => [
        [sets, reps ? t("detail.reps", { reps }) : seconds && t("detail.seconds", { seconds })]
            .filter(Boolean)
            .join(" × "),
        block,
    ],
    ingredient: ({ qty, unit }) => [[qty, unit].filter(Boolean).join(" ")],
    recipe: () => [],
    alternative: () => [],
};

/** The second line of a folded list entry. */
export function entryDetail(entry: ListField["entry"], values: FormValues): string {
    return PARTS[entry](values).filter(Boolean).join(" · ");
}
