import { z } from "zod";
import type { EndpointGroup } from "../endpoint";
import { byId, id, instant, itemsOf, nothing, text } from "../fields";
import { tokens } from "./auth";

const encoded = (max: number) =>
    z
        .string()
        .max(max)
        .regex(/^[\w-]+={0,2}$/, "must be base64url");

const publicKeyType = z.literal("public-key");

/** The parts of WebAuthn's JSON that the server reads. */
const credential = <Response extends z.ZodRawShape>(response: Response) =>
    z.object({
        id: encoded(1_400),
        response: z.object({ clientDataJSON: encoded(4_000), ...response }),
    });

const registration = credential({ attestationObject: encoded(20_000) });
const assertion = credential({ authenticatorData: encoded(4_000), signature: encoded(4_000) });
const passkey = z.object({ id, name: z.string(), createdAt: instant, lastUsedAt: instant.nullable() });

export type Registration = z.infer<typeof registration>;
export type Assertion = z.infer<typeof assertion>;
export type Passkey = z.infer<typeof passkey>;

export const passkeyEndpoints = {
    "GET /auth/passkeys/domain": {
        summary: "The domain that passkeys belong to, or null when they are off",
        access: "public",
        reply: z.object({ domain: z.string().nullable() }),
    },
    "POST /auth/passkeys/sign-in/options": {
        summary: "WebAuthn's options for signing in, good for one try",
        access: "public",
        reply: z.object({
            rpId: z.string(),
            challenge: z.string(),
            timeout: z.int(),
            userVerification: z.literal("required"),
        }),
    },
    "POST /auth/passkeys/sign-in": {
        summary: "Sign in with a passkey",
        access: "public",
        body: z.object({ credential: assertion }),
        reply: tokens,
    },
    "POST /auth/passkeys/options": {
        summary: "WebAuthn's options for making a passkey, good for one try",
        access: "member",
        reply: z.object({
            rp: z.object({ id: z.string(), name: z.string() }),
            user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
            challenge: z.string(),
            timeout: z.int(),
            pubKeyCredParams: z.array(z.object({ type: publicKeyType, alg: z.int() })),
            excludeCredentials: z.array(z.object({ type: publicKeyType, id: z.string() })),
            authenticatorSelection: z.object({
                residentKey: z.literal("required"),
                requireResidentKey: z.literal(true),
                userVerification: z.literal("required"),
            }),
        }),
    },
    "POST /auth/passkeys": {
        summary: "Add a passkey to her account",
        access: "member",
        body: z.object({ name: text(60), credential: registration }),
        reply: passkey,
    },
    "GET /auth/passkeys": { summary: "Her passkeys", access: "member", reply: itemsOf(passkey) },
    "DELETE /auth/passkeys/:id": {
        summary: "Remove a passkey",
        access: "member",
        params: byId,
        reply: nothing,
    },
} satisfies EndpointGroup;
