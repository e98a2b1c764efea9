import type { Reply } from "@fitness/core/contract/endpoints";
import type { Assertion, Passkey, Registration } from "@fitness/core/contract/endpoints/passkeys";
import { found, Refusal } from "@fitness/core/refusal";
import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { passkeys } from "../../models/passkeys";
import { users } from "../../models/users";
import { signedOut } from "../access";
import { issueChallenge, notAccepted, redeemChallenge } from "./challenges";
import { relyingPartyOf } from "./relying_party";

const MAX_PASSKEYS = 10;
/** ES256 and RS256. */
const ALGORITHMS = [-7, -257];
const SHOWN = {
    id: passkeys.id,
    name: passkeys.name,
    createdAt: passkeys.createdAt,
    lastUsedAt: passkeys.lastUsedAt,
};

const asWebAuthn = <Sent extends { id: string }>(sent: Sent) => ({
    ...sent,
    rawId: sent.id,
    type: "public-key" as const,
    clientExtensionResults: {},
});

/** Her address and the passkeys she has, while she has room for another. */
async function ownerWithRoom({ db }: Context, userId: string) {
    const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
    if (!user) throw signedOut();
    const held = await db
        .select({ id: passkeys.credentialId })
        .from(passkeys)
        .where(eq(passkeys.userId, userId));
    if (held.length >= MAX_PASSKEYS) {
        throw new Refusal(
            422,
            "too_many_passkeys",
            `You can keep ${MAX_PASSKEYS} passkeys. Remove one first.`,
        );
    }
    return { email: user.email, held };
}

export async function creationOptions(
    context: Context,
    userId: string,
): Promise<Reply<"POST /auth/passkeys/options">> {
    const { domain } = relyingPartyOf(context.settings);
    const { email, held } = await ownerWithRoom(context, userId);
    return {
        ...(await issueChallenge(context, `add for ${userId}`)),
        rp: { id: domain, name: "Women's Fitness" },
        user: { id: Buffer.from(userId).toString("base64url"), name: email, displayName: email },
        pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: "public-key", alg })),
        excludeCredentials: held.map(({ id }) => ({ type: "public-key", id })),
        // Discoverable, so that she signs in without typing her address.
        authenticatorSelection: {
            residentKey: "required",
            requireResidentKey: true,
            userVerification: "required",
        },
    };
}

export async function addPasskey(
    context: Context,
    userId: string,
    { name, credential }: { name: string; credential: Registration },
): Promise<Passkey> {
    await ownerWithRoom(context, userId);
    const { registrationInfo } = await verifyRegistrationResponse({
        ...(await redeemChallenge(context, `add for ${userId}`, credential.response.clientDataJSON)),
        response: asWebAuthn(credential),
        supportedAlgorithmIDs: ALGORITHMS,
    }).catch(notAccepted);
    const { id, publicKey, counter } = registrationInfo?.credential ?? notAccepted();
    if (id !== credential.id) notAccepted();
    const [added] = await context.db
        .insert(passkeys)
        .values({
            userId,
            name,
            credentialId: id,
            publicKey: Buffer.from(publicKey).toString("base64url"),
            counter,
            createdAt: context.now(),
        })
        .onConflictDoNothing()
        .returning(SHOWN);
    return added ?? notAccepted();
}

export async function signInOptions(context: Context): Promise<Reply<"POST /auth/passkeys/sign-in/options">> {
    const rpId = relyingPartyOf(context.settings).domain;
    return { ...(await issueChallenge(context, "sign in")), rpId, userVerification: "required" };
}

/** The member whose passkey made this assertion. */
export async function ownerOfAssertion(context: Context, assertion: Assertion): Promise<string> {
    const expected = await redeemChallenge(context, "sign in", assertion.response.clientDataJSON);
    const [passkey] = await context.db.select().from(passkeys).where(eq(passkeys.credentialId, assertion.id));
    if (!passkey) {
        throw new Refusal(
            422,
            "passkey_unknown",
            "That passkey has been removed. Sign in with a code instead.",
        );
    }
    const publicKey = new Uint8Array(Buffer.from(passkey.publicKey, "base64url"));
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        ...expected,
        response: asWebAuthn(assertion),
        credential: { id: passkey.credentialId, publicKey, counter: passkey.counter },
    }).catch(notAccepted);
    if (!verified) notAccepted();
    await context.db
        .update(passkeys)
        .set({
            counter: sql`greatest(${passkeys.counter}, ${authenticationInfo.newCounter})`,
            lastUsedAt: context.now(),
        })
        .where(eq(passkeys.id, passkey.id));
    return passkey.userId;
}

export function passkeysOf({ db }: Pick<Context, "db">, userId: string): Promise<Passkey[]> {
    return db.select(SHOWN).from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

export async function removePasskey({ db }: Context, userId: string, id: string): Promise<void> {
    const hers = and(eq(passkeys.userId, userId), eq(passkeys.id, id));
    const [removed] = await db.delete(passkeys).where(hers).returning({ id: passkeys.id });
    found(removed, "passkey");
}
