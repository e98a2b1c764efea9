import { Refusal } from "@fitness/core/refusal";
import { instantOf } from "@fitness/core/time/instants";
import { and, eq, gt, lt } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { z } from "zod";
import type { Context } from "../context";
import { passkeyChallenges } from "../../models/passkey_challenges";
import { signature } from "../signatures";
import { isOwnOrigin, relyingPartyOf } from "./relying_party";

const LIFETIME_MS = 5 * 60_000;
const clientData = z.object({ challenge: z.string(), origin: z.string() });

type Purpose = "sign in" | `add for ${string}`;

export const notAccepted = (): never => {
    throw new Refusal(422, "passkey_refused", "That passkey wasn't accepted. Please try again.");
};

const hashOf = ({ settings }: Context, purpose: Purpose, challenge: string) =>
    signature(settings, `passkey ${purpose}`, challenge);

export async function issueChallenge(context: Context, purpose: Purpose) {
    const challenge = randomBytes(32).toString("base64url");
    await context.db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, instantOf(Date.now())));
    await context.db.insert(passkeyChallenges).values({
        hash: hashOf(context, purpose, challenge),
        expiresAt: instantOf(Date.now() + LIFETIME_MS),
    });
    return { challenge, timeout: LIFETIME_MS };
}

function readClientData(encoded: string) {
    try {
        return clientData.parse(JSON.parse(Buffer.from(encoded, "base64url").toString()));
    } catch {
        return notAccepted();
    }
}

/** Uses up the challenge that a response answers, and gives what its signature must then cover. */
export async function redeemChallenge(context: Context, purpose: Purpose, clientDataJSON: string) {
    const party = relyingPartyOf(context.settings);
    const { challenge, origin } = readClientData(clientDataJSON);
    const { hash, expiresAt } = passkeyChallenges;
    const taken = await context.db
        .delete(passkeyChallenges)
        .where(and(eq(hash, hashOf(context, purpose, challenge)), gt(expiresAt, instantOf(Date.now()))))
        .returning({ hash });
    if (taken.length === 0 || !isOwnOrigin(party, origin)) notAccepted();
    return { expectedChallenge: challenge, expectedOrigin: origin, expectedRPID: party.domain };
}
