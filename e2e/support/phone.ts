import type { Page } from "playwright-core";
import { STAND_IN_CODE } from "../../backend/stand_in/codes";

export const PHONE = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
};

export const ARTIFACTS = new URL("../artifacts/", import.meta.url).pathname;
const isApi = (url: URL) => !url.pathname.startsWith("/app");

/** What a member can do with one phone. Earlier screens stay mounted, so only what is visible counts. */
export function phoneOf(page: Page, url: string) {
    const text = (wanted: string | RegExp) =>
        page.getByText(wanted, { exact: true }).filter({ visible: true }).first();
    const control = (name: string | RegExp, role = "button") =>
        page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
    const field = (label: string | RegExp) =>
        page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    return {
        page,
        text,
        control,
        field,
        go: (path: string) => page.goto(`${url}/app${path}`),
        tap: (name: string | RegExp, role = "button") => control(name, role).tap(),
        tab: (name: string) => control(name, "tab").tap(),
        type: (label: string | RegExp, value: string) => field(label).fill(value),
        sees: (wanted: string | RegExp) => text(wanted).waitFor(),
        seesNo: (wanted: string | RegExp) => text(wanted).waitFor({ state: "hidden" }),
        /** From Welcome. */
        async signIn(email: string) {
            await field("E-mail").fill(email);
            await control("Send code").tap();
            await field("Code").fill(STAND_IN_CODE);
            await control("Sign in").tap();
        },
        /** The API and media are out of reach but the app itself still loads, as on a phone. */
        goOffline: () => page.context().route(isApi, (route) => route.abort("internetdisconnected")),
        async goOnline() {
            await page.context().unroute(isApi);
            await page.evaluate(() => {
                for (const target of [window, navigator.connection])
                    target.dispatchEvent(new Event(target === window ? "online" : "change"));
            });
        },
        /** As if she came back to the app from another. */
        foreground: () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
        /** Waits until the server has every queued write. */
        synced: () =>
            page.waitForFunction(
                () => !Object.keys(localStorage).some((key) => key.includes(":work:queue:")),
            ),
        screenshot: (name: string) => page.screenshot({ path: `${ARTIFACTS}${name}.png` }),
    };
}
