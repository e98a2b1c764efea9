import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, type Instant } from "@fitness/core/time/instants";
import { lt } from "drizzle-orm";
import type { Queries } from "../../database/database";
import { signInCodes } from "../../models/sign_in_codes";
import { signIns } from "../../models/sign_ins";

export async function deleteExpiredSignIns(db: Queries, now: Instant): Promise<void> {
    await db.delete(signIns).where(lt(signIns.expiresAt, now));
    // A code's row also counts the day's requests.
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, addMs(now, -DAY_MS)));
}
