import fc from "fast-check";
import { expect, test } from "vitest";
import { lastKnownEntitlementAt, NO_ENTITLEMENT, offersTrial, expiryMeaning } from "../../access/entitlement";
import { bestGrant, merged } from "../../access/subscriptions";

const day = (number: number) => new Date(Date.UTC(2027, 3, number)).toISOString();
// Few values, so that reports often tie.
const time = fc.integer({ min: 1, max: 4 }).map(day);
const report = fc.record({
    store: fc.constant("apple"),
    id: fc.constant("1"),
    replaces: fc.constant(null),
    hadTrial: fc.boolean(),
    term: fc.record({
        startsAt: time,
        endsAt: time,
        trial: fc.boolean(),
        revoked: fc.boolean(),
        accountId: fc.constantFrom(null, "a", "b"),
        reportedAt: time,
    }),
    renewal: fc.option(
        fc.record({
            willRenew: fc.boolean(),
            graceEndsAt: fc.option(time),
            stopped: fc.boolean(),
            reportedAt: time,
        }),
        { freq: 3 },
    ),
});

const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
const reports = fc.array(report, { minLength: 1, maxLength: 8 });

test("a subscription's reports give the same result in any order and with repeats", () => {
    const deliveries = reports.chain((sent) =>
        fc.tuple(
            fc.constant(sent),
            fc.subarray(sent).chain((repeats) => shuffled([...sent, ...repeats])),
        ),
    );
    const property = fc.property(deliveries, ([sent, delivered]) => {
        expect(delivered.reduce(merged)).toEqual(sent.reduce(merged));
    });
    fc.assert(property, { seed: 6, numRuns: 500 });
});

test("the order of her subscriptions does not decide her access", () => {
    const property = fc.property(reports, (hers) => {
        expect(bestGrant([...hers].reverse())).toEqual(bestGrant(hers));
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
});

test("with a cancelled plan in one store and a renewing one in the other, she is still due to renew", () => {
    const plan = (id, endsOn, willRenew) => ({
        id,
        term: { startsAt: day(1), endsAt: day(endsOn) },
        renewal: { willRenew, graceEndsAt: null, stopped: false },
    });
    expect(bestGrant([plan("a", 20, false), plan("b", 10, true)])).toMatchObject({
        status: "active",
        expiresAt: day(20),
        willRenew: true,
    });
});

test.each([
    [false, true, true],
    [false, false, false],
    [true, true, false],
    [true, false, false],
])("Trial offer: used %s and eligible %s offers a trial: %s", (trialUsed, eligible, offered) => {
    expect(offersTrial({ ...NO_ENTITLEMENT, trialUsed }, eligible)).toBe(offered);
});

test.each([
    ["trial", true, 7, "trialEnds"],
    ["active", true, 7, "renews"],
    ["active", false, 7, "ends"],
    ["grace", true, 7, "graceEnds"],
    ["active", false, 8, "ended"],
    ["active", true, 10, "renewing"],
    ["active", true, 11, "ended"],
])("%s until 8 April, renewing %s, reads on day %i as %s", (status, willRenew, today, meaning) => {
    const known = lastKnownEntitlementAt(
        { ...NO_ENTITLEMENT, status, willRenew, expiresAt: day(8) },
        day(today),
    );
    expect(expiryMeaning(known, day(today))).toBe(meaning);
});
