import { expect, test } from "vitest";
import { isOffline } from "../../api/errors";
import { createTransport } from "../../api/transport";

test.each([
    ["a proxy whose server is down", 502, false],
    ["a Wi-Fi's sign-in page", 511, true],
    ["a page in place of our JSON", 200, true],
])("%s, with status %i, counts as offline: %s", async (_, status, offline) => {
    const call = createTransport({ adapter: async () => ({ status, data: "<html></html>" }) });
    expect(await call("GET /me", {}).catch(isOffline)).toBe(offline);
});
