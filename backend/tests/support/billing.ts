export const midnight = (date: string) => `${date}T00:00:00.000Z`;

/** Her entitlement in short, such as "active 2027-04-08 renews". */
export async function entitlementText(her): Promise<string> {
    const { status, expiresAt, willRenew } = (await her.ok("GET /me/summary")).entitlement;
    return [status, expiresAt?.slice(0, 10), willRenew && "renews"].filter(Boolean).join(" ");
}

export const refusal = ({ status, body }) => `${status} ${body.error?.code}`;
