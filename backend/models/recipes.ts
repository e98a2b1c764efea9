import type { Recipe } from "@fitness/core/contract/content";
import { doublePrecision, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { contentColumns } from "../database/columns";

export const recipes = pgTable("recipes", {
    ...contentColumns(),
    title: text("title").notNull(),
    dishType: text("dish_type").$type<Recipe["dishType"]>().notNull(),
    kcal: integer("kcal").notNull(),
    proteinG: doublePrecision("protein_g").notNull(),
    fatG: doublePrecision("fat_g").notNull(),
    carbsG: doublePrecision("carbs_g").notNull(),
    timeMin: integer("time_min").notNull(),
    difficulty: text("difficulty").$type<Recipe["difficulty"]>().notNull(),
    servings: integer("servings").notNull(),
    ingredients: jsonb("ingredients").$type<Recipe["ingredients"]>().notNull(),
    steps: jsonb("steps").$type<string[]>().notNull(),
    imageUrl: text("image_url"),
});
