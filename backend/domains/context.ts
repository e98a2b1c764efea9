import type { Instant } from "@fitness/core/time/instants";
import type { Database } from "../database/database";
import type { ContentCache } from "./content/cache";
import type { RelyingParty } from "../settings/passkeys";
import type { Mail } from "../services/mail";
import type { MediaStore } from "../services/media_store";
import type { Stores } from "../services/stores/store";

/** Who runs the service, for the legal pages. */
export interface Operator {
    name: string;
    address: string;
    email: string;
}

export interface Settings {
    /** Every key that signs or hashes derives from this. */
    secret: string;
    operator: Operator;
    /** A login for store reviewers, whose code is fixed and is not mailed. */
    reviewer?: { email: string; code: string };
    /** Absent, passkeys are off. */
    passkeys?: RelyingParty;
    /** Requests a minute, from one member or else one network address. Absent, there is no limit. */
    rateLimits?: { signIn: number; other: number };
    /** The proxies whose X-Forwarded-For is believed, as addresses or ranges. */
    trustedProxies?: string[];
    /** An older app is asked to update. Absent, every version is served. */
    minimumAppVersion?: string;
    logLevel: string;
}

/** How someone proves that an address is hers. Both calls refuse by throwing. */
export interface SignInCodes {
    send(context: Context, email: string): Promise<void>;
    redeem(context: Context, email: string, code: string): Promise<void>;
}

/** All that differs between production, the stand-in and tests. */
export interface Context {
    db: Database;
    /** The rules' clock, which the stand-in can stop. Tokens keep real time. */
    now(): Instant;
    codes: SignInCodes;
    mail: Mail;
    media: MediaStore;
    content: ContentCache;
    stores: Stores;
    settings: Settings;
}
