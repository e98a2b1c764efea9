import type { z } from "zod";
import { adminEndpoints } from "./endpoints/admin";
import { authEndpoints } from "./endpoints/auth";
import { billingEndpoints } from "./endpoints/billing";
import { contentEndpoints } from "./endpoints/content";
import { leaderboardEndpoints } from "./endpoints/leaderboard";
import { mediaEndpoints } from "./endpoints/media";
import { memberEndpoints } from "./endpoints/member";
import { passkeyEndpoints } from "./endpoints/passkeys";
import { ownDataEndpoints } from "./endpoints/own_data";
import { recordEndpoints } from "./endpoints/record";
import { writeEndpoints } from "./endpoints/writes";

/** The whole API. The server validates with it and the app takes its types from it. */
export const endpoints = {
    ...adminEndpoints,
    ...authEndpoints,
    ...billingEndpoints,
    ...contentEndpoints,
    ...leaderboardEndpoints,
    ...mediaEndpoints,
    ...memberEndpoints,
    ...passkeyEndpoints,
    ...ownDataEndpoints,
    ...recordEndpoints,
    ...writeEndpoints,
};

type Endpoints = typeof endpoints;
type Part<R extends Route, Name extends string> =
    Endpoints[R] extends Record<Name, infer Schema> ? z.output<Schema> : unknown;

export type Route = keyof Endpoints;
export type Reply<R extends Route> = Part<R, "reply">;

/** Path parameters, query and body as one object. */
export type Input<R extends Route> = Part<R, "params"> & Part<R, "query"> & Part<R, "body">;
