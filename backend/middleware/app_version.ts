import { Refusal } from "@fitness/core/refusal";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { appVersion } from "../settings/app_version";
import { parseInput } from "./input";

const versionHeader = z.object({ "x-app-version": appVersion.optional() });

const byVersion = new Intl.Collator("en", { numeric: true }).compare;

/** Turns away a call from an app older than `minimum`. A caller that names no version is served. */
export function registerMinimumAppVersion(app: FastifyInstance, minimum: string): void {
    app.addHook("onRequest", async (request) => {
        const version = parseInput(versionHeader, request.headers)["x-app-version"];
        if (version && byVersion(version, minimum) < 0)
            throw new Refusal(426, "update_required", "Please update the app to keep syncing.");
    });
}
