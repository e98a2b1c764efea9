import type { Recipe } from "@fitness/core/contract/content";
import { withFahrenheit } from "@fitness/core/recipes/temperatures";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { amountOf } from "./amounts";

const NUTRIENTS = ["proteinG", "carbsG", "fatG"] as const;

export function RecipeDetails({ recipe }: { recipe: Recipe }) {
    const { t } = useTranslation("recipes");
    return (
        <>
            <Card title={t("recipe.ingredients")}>
                <Rows>
                    {recipe.ingredients.map((ingredient, place) => (
                        <Row key={place} label={ingredient.name} value={amountOf(ingredient)} />
                    ))}
                </Rows>
            </Card>
            <Card title={t("recipe.steps")}>
                {recipe.steps.map((step, place) => (
                    <View key={place} accessible style={styles.step}>
                        <Text variant="strong" color="primary" style={styles.number}>
                            {place + 1}.
                        </Text>
                        <Text style={styles.words}>{withFahrenheit(step)}</Text>
                    </View>
                ))}
            </Card>
            <Card title={t("recipe.nutrition")}>
                <Rows>
                    <Row label={t("recipe.calories")} value={t("kcal", { value: recipe.kcal })} />
                    {NUTRIENTS.map((name) => (
                        <Row
                            key={name}
                            label={t(`recipe.${name}`)}
                            value={t("grams", { value: Math.round(recipe[name]) })}
                        />
                    ))}
                </Rows>
                <Text variant="caption">{t("recipe.estimate")}</Text>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: "row", gap: spacing.xs, paddingVertical: spacing.xs },
    number: { minWidth: 22 },
    words: { flex: 1 },
});
