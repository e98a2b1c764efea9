import { androidpublisher, auth } from "@googleapis/androidpublisher";
import { OAuth2Client } from "google-auth-library";
import { generateKeyPairSync } from "node:crypto";
import { googleStore } from "../../services/stores/google";
import { localServer, signedToken } from "./local_server";

const PACKAGE = "com.example.fitness";
const AUDIENCE = "https://api.example.com/stores/google/notifications";
const SENDER = "push@example.iam.gserviceaccount.com";
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;

export const rsaKeys = () => generateKeyPairSync("rsa", { modulusLength: 2048 });

/** A SubscriptionPurchaseV2. `item` goes into its line item. */
export function playPurchase(state: string, expiryTime: string, { item = {}, ...rest } = {}) {
    const autoRenewingPlan = ["CANCELED", "EXPIRED"].includes(state) ? {} : { autoRenewEnabled: true };
    return {
        kind: "androidpublisher#subscriptionPurchaseV2",
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        startTime: "2027-03-08T00:00:00.123456789Z",
        lineItems: [
            {
                productId: "premium_monthly",
                expiryTime,
                autoRenewingPlan,
                offerPhase: { basePrice: {} },
                ...item,
            },
        ],
        ...rest,
    };
}

/** Google's own clients, calling a local server. A number in `purchases` is the status to fail with. */
export async function localGoogle() {
    const keys = rsaKeys();
    const purchases = new Map();
    const acknowledged: string[] = [];

    const server = await localServer((app) => {
        app.get("/certs", () => ({ key: keys.publicKey.export({ type: "spki", format: "pem" }) }));
        app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params, headers }, reply) => {
            const purchase =
                headers.authorization === "Bearer access" ? (purchases.get(params.token) ?? 400) : 401;
            return typeof purchase === "number"
                ? reply.status(purchase).send({ error: { code: purchase, message: "No." } })
                : purchase;
        });
        app.post(`${PURCHASES}/subscriptions/:product/tokens/:call`, ({ params }, reply) => {
            acknowledged.push(params.call.replace(":acknowledge", ""));
            return reply.status(204).send();
        });
    });

    const signedIn = new auth.OAuth2();
    signedIn.setCredentials({ access_token: "access" });
    const store = googleStore({
        packageName: PACKAGE,
        publisher: androidpublisher({ version: "v3", auth: signedIn, rootUrl: server.url }),
        pushVerifier: new OAuth2Client({
            endpoints: { oauth2FederatedSignonPemCertsUrl: `${server.url}/certs` },
        }),
        pushAudience: AUDIENCE,
        pushEmail: SENDER,
    });

    function pushHeaders(claims = {}, key = keys.privateKey) {
        const iat = Math.floor(Date.now() / 1000);
        const usual = {
            iss: "https://accounts.google.com",
            aud: AUDIENCE,
            email: SENDER,
            email_verified: true,
            iat,
            exp: iat + 3600,
        };
        return {
            authorization: `Bearer ${signedToken({ alg: "RS256", kid: "key" }, { ...usual, ...claims }, key)}`,
        };
    }

    function push(notification: object) {
        const data = Buffer.from(JSON.stringify({ version: "1.0", packageName: PACKAGE, ...notification }));
        return {
            message: { data: data.toString("base64"), messageId: "1" },
            subscription: "projects/p/subscriptions/s",
        };
    }

    return { store, purchases, acknowledged, pushHeaders, push, close: server.close };
}
