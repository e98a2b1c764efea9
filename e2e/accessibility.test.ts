import axe from "axe-core";
import { expect, test } from "vitest";
import palette from "../frontend/styles/palette.json";
import { browserApp } from "./support/app";
import { ROUTES } from "./support/screens";
import { settled, tour } from "./support/tour";

const app = browserApp();

/** The themes differ only in colour, so the dark pass runs only the rules of colour. */
const PASSES = { dark: { runOnly: ["color-contrast", "link-in-text-block"] }, light: {} };

async function violationsOn({ page }, options: axe.RunOptions): Promise<string[]> {
    // Evaluated, as the page's policy allows no inline script.
    if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
        (chosen) => window.axe.run({ ...chosen, resultTypes: ["violations"] }),
        options,
    );
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** The colour behind every screen, written as the palette writes it. */
async function groundOf({ page }): Promise<string> {
    const rgb = await page.locator("[role=main]").evaluate((main) => getComputedStyle(main).backgroundColor);
    return `#${Buffer.from(rgb.match(/\d+/g).map(Number)).toString("hex").toUpperCase()}`;
}

test("axe finds nothing on any screen, light or dark", async () => {
    const visited = [];
    const found = [];
    await tour(app, { reducedMotion: "reduce" }, async (phone, name) => {
        visited.push(name);
        for (const [colorScheme, options] of Object.entries(PASSES)) {
            await phone.page.emulateMedia({ colorScheme });
            await settled(phone);
            expect(await groundOf(phone), `the theme on ${name}`).toBe(palette[colorScheme].ground);
            found.push(
                ...(await violationsOn(phone, options)).map((line) => `${name}, ${colorScheme}, ${line}`),
            );
        }
    });
    expect(visited).toEqual(expect.arrayContaining(ROUTES));
    expect(found).toEqual([]);
}, 480_000);
