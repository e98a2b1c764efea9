import { z } from "zod";
import { instant } from "./fields";

/** When the write that last changed one thing was made, so that an older write cannot undo it. */
export const lastChange = z.object({ subject: z.string(), madeAt: instant });
