import { z } from "zod";
import { id, instant, text } from "./fields";

export const favourite = z.object({ recipeId: id, createdAt: instant });

export const collection = z.object({ id, title: text(60), recipeIds: z.array(id), createdAt: instant });

export type Favourite = z.infer<typeof favourite>;
export type Collection = z.infer<typeof collection>;
