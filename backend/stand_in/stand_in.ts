import { instantOf, type Instant } from "@fitness/core/time/instants";
import type { FastifyInstance } from "fastify";
import { resolve } from "node:path";
import { buildApp } from "../app";
import type { Context, Settings } from "../domains/context";
import { contentCache } from "../domains/content/cache";
import { loadStarterContent } from "../domains/content/starter";
import { folderMediaStore } from "../services/media_store";
import { WEB_APP_FOLDER } from "../settings/paths";
import { standInCodes } from "./codes";
import { addDemoMembers } from "./demo_members";
import { localStore } from "./local_store";
import { standInRoutes } from "./routes";
import { openStorage, type StorageOptions } from "./storage";
import { registerWebApp } from "./web_app";

export interface StandInOptions extends StorageOptions {
    /** The default, 0, takes any free port. */
    port?: number;
    webAppFolder?: string;
    /** Puts made-up members on the leaderboard. */
    demoMembers?: boolean;
    /** Parts to use instead of the stand-in's own. */
    context?: Partial<Omit<Context, "settings">>;
    settings?: Partial<Settings>;
}

export interface StandIn {
    url: string;
    app: FastifyInstance;
    context: Context;
    close(): Promise<void>;
}

const SETTINGS: Settings = {
    // Anyone can sign in to the stand-in as anyone, so this guards nothing.
    secret: "stand-in",
    operator: { name: "The operator of this app", address: "(postal address)", email: "help@example.com" },
    // Browsers refuse an IP address here, so passkeys work at http://localhost only.
    passkeys: { domain: "localhost" },
    logLevel: "error",
};

/** The backend with local parts and the stand-in's routes, not yet listening. */
export async function buildStandIn(options: StandInOptions = {}): Promise<FastifyInstance> {
    const { db, mediaFolder, close } = await openStorage(options);
    await loadStarterContent(db);
    let stoppedAt: Instant | null = null;
    const app = await buildApp({
        db,
        now: () => stoppedAt ?? instantOf(Date.now()),
        codes: standInCodes,
        mail: { send: async ({ to, text }) => console.log(`Mail to ${to}: ${text}`) },
        media: folderMediaStore(mediaFolder),
        content: contentCache(db),
        stores: { local: localStore(db) },
        ...options.context,
        settings: { ...SETTINGS, ...options.settings },
    });
    app.addHook("onClose", close);
    if (options.demoMembers) await addDemoMembers(db, app.context.now());
    standInRoutes(app, (at) => (stoppedAt = at));
    await registerWebApp(app, resolve(options.webAppFolder ?? WEB_APP_FOLDER));
    return app;
}

export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
    const app = await buildStandIn(options);
    try {
        const url = await app.listen({ host: "127.0.0.1", port: options.port ?? 0 });
        return { url, app, context: app.context, close: () => app.close() };
    } catch (error) {
        await app.close();
        throw error;
    }
}
