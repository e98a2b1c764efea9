import axe from "axe-core";
import { expect, test } from "vitest";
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

test("axe finds nothing on any screen, light or dark", async () => {
    const visited = [];
    const found = [];
    await tour(app, { reducedMotion: "reduce" }, async (phone, name) => {
        visited.push(name);
        for (const [colorScheme, options] of Object.entries(PASSES)) {
            await phone.page.emulateMedia({ colorScheme });
            await settled(phone);
            found.push(
                ...(await violationsOn(phone, options)).map((line) => `${name}, ${colorScheme}, ${line}`),
            );
        }
    });
    expect(visited).toEqual(expect.arrayContaining(ROUTES));
    expect(found).toEqual([]);
}, 480_000);
