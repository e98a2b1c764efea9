import { isoCBOR } from "@simplewebauthn/server/helpers";
import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { expect, test } from "vitest";
import { buildApp } from "../../app";
import { passkeyChallenges } from "../../models/passkey_challenges";
import { relyingPartyFrom } from "../../settings/passkeys";
import { testServer } from "../support/server";

const DOMAIN = "fit.example.com";
const FINGERPRINT = Array(32).fill("FB").join(":");
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString("base64url")}`;
const server = testServer({
    settings: {
        passkeys: relyingPartyFrom({
            PASSKEY_DOMAIN: DOMAIN,
            PASSKEY_IOS_APP_ID: "ABCDE12345.com.example.fit",
            PASSKEY_ANDROID_PACKAGE: "com.example.fit",
            PASSKEY_ANDROID_FINGERPRINTS: [FINGERPRINT],
        }),
    },
});

const sha256 = (data) => createHash("sha256").update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString("base64url");
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** A phone's passkey, in software. */
function authenticator() {
    const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
    const { x, y } = publicKey.export({ format: "jwk" });
    const id = randomBytes(16);
    const head = (flags) => Buffer.concat([sha256(DOMAIN), Buffer.from([flags, 0, 0, 0, 0])]);
    const point = (part) => new Uint8Array(Buffer.from(part, "base64url"));
    return {
        create({ challenge }) {
            const key = isoCBOR.encode(
                new Map([
                    [1, 2],
                    [3, -7],
                    [-1, 1],
                    [-2, point(x)],
                    [-3, point(y)],
                ]),
            );
            const authData = Buffer.concat([
                head(PRESENT | VERIFIED | HAS_KEY),
                Buffer.alloc(16),
                Buffer.from([0, 16]),
                id,
                key,
            ]);
            const attestation = new Map([
                ["fmt", "none"],
                ["attStmt", new Map()],
                ["authData", new Uint8Array(authData)],
            ]);
            const clientData = JSON.stringify({
                type: "webauthn.create",
                challenge,
                origin: `https://${DOMAIN}`,
            });
            const response = {
                clientDataJSON: encode(clientData),
                attestationObject: encode(isoCBOR.encode(attestation)),
            };
            return { name: "Phone", credential: { id: encode(id), response } };
        },
        get(
            { challenge },
            { origin = `https://${DOMAIN}`, flags = PRESENT | VERIFIED, as = encode(id) } = {},
        ) {
            const clientData = JSON.stringify({ type: "webauthn.get", challenge, origin });
            const signature = encode(
                sign("sha256", Buffer.concat([head(flags), sha256(clientData)]), privateKey),
            );
            const response = {
                clientDataJSON: encode(clientData),
                authenticatorData: encode(head(flags)),
                signature,
            };
            return { credential: { id: as, response } };
        },
    };
}

async function memberWithPasskey() {
    const [her, key] = [await server.signIn(), authenticator()];
    const passkey = await her.ok(
        "POST /auth/passkeys",
        key.create(await her.ok("POST /auth/passkeys/options")),
    );
    return { her, key, passkey };
}

const challenge = () => server.ok("POST /auth/passkeys/sign-in/options");
const signIn = (answer) => server.call("POST /auth/passkeys/sign-in", answer);

test("a challenge from one process signs her in at another, once", async () => {
    const { her, key } = await memberWithPasskey();
    const answer = key.get(await challenge(), { origin: ANDROID_ORIGIN });
    const other = await buildApp(server.context);
    const reply = await other.inject({ method: "POST", url: "/auth/passkeys/sign-in", payload: answer });
    expect(reply.json().userId).toBe(her.userId);
    expect((await signIn(answer)).status).toBe(422);
    expect((await her.ok("GET /auth/passkeys")).items).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

test("another site, another key, an unverified user and a late or misplaced challenge are refused", async () => {
    const { her, key } = await memberWithPasskey();
    const late = key.get(await challenge());
    await server.context.db.update(passkeyChallenges).set({ expiresAt: "2020-01-01T00:00:00.000Z" });
    expect((await signIn(late)).status).toBe(422);
    for (const answer of [
        key.get(await challenge(), { origin: "https://other.example.com" }),
        key.get(await challenge(), { origin: "http://localhost:3000" }),
        key.get(await challenge(), { flags: PRESENT }),
        key.get(await her.ok("POST /auth/passkeys/options")),
        authenticator().get(await challenge(), { as: late.credential.id }),
    ])
        expect((await signIn(answer)).body.error.code).toBe("passkey_refused");
    expect((await signIn(key.get(await challenge()))).status).toBe(200);
});

test("only she can remove her passkey or use her challenge, and a removed one opens nothing", async () => {
    const [{ her, key, passkey }, other] = [await memberWithPasskey(), await server.signIn()];
    const withHers = authenticator().create(await her.ok("POST /auth/passkeys/options"));
    expect((await other.call("POST /auth/passkeys", withHers)).status).toBe(422);
    expect((await other.call(`DELETE /auth/passkeys/${passkey.id}`)).status).toBe(404);
    await her.ok(`DELETE /auth/passkeys/${passkey.id}`);
    expect((await signIn(key.get(await challenge()))).body.error.code).toBe("passkey_unknown");
});

test("the association files come from the settings, and without settings passkeys are off", async () => {
    expect(await server.ok("GET /.well-known/apple-app-site-association")).toEqual({
        webcredentials: { apps: ["ABCDE12345.com.example.fit"] },
    });
    expect(await server.ok("GET /.well-known/assetlinks.json")).toMatchObject([
        { target: { package_name: "com.example.fit", sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
    const settings = { ...server.context.settings, passkeys: relyingPartyFrom({}) };
    const off = await buildApp({ ...server.context, settings });
    expect((await off.inject("/auth/passkeys/domain")).json()).toEqual({ domain: null });
    expect((await off.inject("/.well-known/assetlinks.json")).statusCode).toBe(404);
    expect((await off.inject({ method: "POST", url: "/auth/passkeys/sign-in/options" })).statusCode).toBe(
        404,
    );
});
