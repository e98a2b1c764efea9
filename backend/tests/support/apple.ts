import "reflect-metadata";
import { AppStoreServerAPIClient } from "@apple/app-store-server-library";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { generateKeyPairSync, KeyObject, randomUUID } from "node:crypto";
import { appleStore } from "../../services/stores/apple";
import { localServer, signedToken } from "./local_server";

const BUNDLE_ID = "com.example.fitness";
const APP_ID = 1234;
const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };

async function certificate(subject: string, marker?: string, issuer?) {
    const keys = await crypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
    const made = await X509CertificateGenerator.create({
        subject,
        issuer: issuer?.subject ?? subject,
        notBefore: new Date("2020-01-01"),
        notAfter: new Date("2040-01-01"),
        signingAlgorithm: ALGORITHM,
        publicKey: keys.publicKey,
        signingKey: (issuer?.keys ?? keys).privateKey,
        extensions: [
            new BasicConstraintsExtension(subject !== "CN=Leaf"),
            ...(marker ? [new Extension(marker, false, new Uint8Array([5, 0]))] : []),
        ],
    });
    return { subject, keys, der: Buffer.from(made.rawData) };
}

/** Three certificates with the marks that Apple's verifier looks for. */
export async function certificateChain() {
    const root = await certificate("CN=Root");
    const intermediate = await certificate("CN=Intermediate", "1.2.840.113635.100.6.2.1", root);
    const leaf = await certificate("CN=Leaf", "1.2.840.113635.100.6.11.1", intermediate);
    const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));
    const key = KeyObject.from(leaf.keys.privateKey);
    return { root: root.der, sign: (payload: object) => signedToken({ alg: "ES256", x5c }, payload, key) };
}

export const appleKey = () =>
    generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({ type: "pkcs8", format: "pem" });

/** A transaction's fields, for a term between two dates. */
export const transaction = (id: string, from: string, to: string, rest = {}) => ({
    originalTransactionId: id,
    transactionId: `${id}-${from}`,
    bundleId: BUNDLE_ID,
    environment: "Production",
    productId: "premium_monthly",
    purchaseDate: Date.parse(from),
    expiresDate: Date.parse(to),
    signedDate: Date.parse(from),
    ...rest,
});

/** Apple's own verifier and API client, trusting a chain made here and calling a local server. */
export async function localApple() {
    const chain = await certificateChain();
    const statuses = new Map();
    const state = { down: false, asked: 0 };

    /** How a subscription stands at a time, as notifications and the API both give it. */
    function signedStatus(term, at: string, { status = 1, ...renewal } = {}) {
        const { originalTransactionId, environment } = term;
        const signedDate = Date.parse(at);
        return {
            status,
            signedTransactionInfo: chain.sign({ ...term, signedDate }),
            signedRenewalInfo: chain.sign({
                originalTransactionId,
                environment,
                autoRenewStatus: 1,
                signedDate,
                ...renewal,
            }),
        };
    }

    const server = await localServer((app) =>
        app.get("/:environment/inApps/v1/subscriptions/:id", ({ params: { environment, id } }, reply) => {
            state.asked++;
            if (state.down) return reply.status(500).send({ errorCode: 5000001 });
            const latest = statuses.get(`${environment} ${id}`);
            if (!latest) return reply.status(404).send({ errorCode: 4040010 });
            return { environment, data: [{ lastTransactions: [{ originalTransactionId: id, ...latest }] }] };
        }),
    );

    function api(environment) {
        class LocalClient extends AppStoreServerAPIClient {
            makeFetchRequest(path, _query, method, body, headers) {
                return fetch(`${server.url}/${environment}${path}`, { method, body, headers });
            }
        }
        return new LocalClient(appleKey(), "KEY", randomUUID(), BUNDLE_ID, environment);
    }

    return {
        store: appleStore({
            bundleId: BUNDLE_ID,
            appAppleId: APP_ID,
            rootCertificates: [chain.root],
            onlineChecks: false,
            api,
        }),
        state,
        close: server.close,
        sign: chain.sign,
        /** What the API answers from now on. */
        answers: (term, at: string, renewal = {}) =>
            statuses.set(
                `${term.environment} ${term.originalTransactionId}`,
                signedStatus(term, at, renewal),
            ),
        notification(term, at: string, renewal = {}, sign = chain.sign) {
            const { bundleId, environment } = term;
            const appAppleId = environment === "Production" ? APP_ID : undefined;
            const data = { bundleId, environment, appAppleId, ...signedStatus(term, at, renewal) };
            return {
                signedPayload: sign({
                    notificationUUID: randomUUID(),
                    version: "2.0",
                    signedDate: Date.parse(at),
                    data,
                }),
            };
        },
    };
}
