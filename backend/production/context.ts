import { instantOf } from "@fitness/core/time/instants";
import { access, constants, mkdir } from "node:fs/promises";
import { resolve } from "node:path";
import type { Context } from "../domains/context";
import { openPostgres } from "../database/postgres";
import { contentCache } from "../domains/content/cache";
import { mailedCodes } from "../domains/sign_in/mailed_codes";
import { folderMediaStore } from "../services/media_store";
import { smtpMail } from "../services/smtp_mail";
import type { Environment } from "../settings/environment";
import { relyingPartyFrom } from "../settings/passkeys";
import { liveStores } from "./stores";

const blaming = (setting: string) => (error: Error) => {
    throw new Error(`${setting} cannot be used: ${error.message || String(Reflect.get(error, "code"))}`);
};

export async function productionContext(env: Environment): Promise<Context> {
    const passkeys = relyingPartyFrom(env);
    const stores = liveStores(env);
    const mediaFolder = resolve(env.MEDIA_DIR);
    await mkdir(mediaFolder, { recursive: true })
        .then(() => access(mediaFolder, constants.W_OK))
        .catch(blaming("MEDIA_DIR"));
    const db = await openPostgres(env.DATABASE_URL, env.DATABASE_POOL_SIZE).catch(blaming("DATABASE_URL"));
    const { REVIEWER_EMAIL: email, REVIEWER_CODE: code } = env;
    return {
        db,
        now: () => instantOf(Date.now()),
        codes: mailedCodes,
        mail: smtpMail(env.SMTP_URL, env.MAIL_FROM),
        media: folderMediaStore(mediaFolder),
        content: contentCache(db),
        stores,
        settings: {
            secret: env.SECRET,
            operator: { name: env.OPERATOR_NAME, address: env.OPERATOR_ADDRESS, email: env.OPERATOR_EMAIL },
            reviewer: email && code ? { email, code } : undefined,
            passkeys,
            rateLimits: { signIn: env.SIGN_IN_REQUESTS_PER_MINUTE, other: env.REQUESTS_PER_MINUTE },
            trustedProxies: env.TRUSTED_PROXIES,
            minimumAppVersion: env.MINIMUM_APP_VERSION,
            logLevel: env.LOG_LEVEL,
        },
    };
}
