import axe from "axe-core";
import { expect, test } from "vitest";
import { browserApp } from "./support/app";
import { ROUTES } from "./support/screens";
import { settled, tour } from "./support/tour";

const app = browserApp();

async function violationsOn({ page }): Promise<string[]> {
    // Evaluated, as the page's policy allows no inline script.
    if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

test("axe finds nothing on any screen, light or dark", async () => {
    const visited = [];
    const found = [];
    await tour(app, { reducedMotion: "reduce" }, async (phone, name) => {
        visited.push(name);
        for (const colorScheme of ["dark", "light"]) {
            await phone.page.emulateMedia({ colorScheme });
            await settled(phone);
            found.push(...(await violationsOn(phone)).map((line) => `${name}, ${colorScheme}, ${line}`));
        }
    });
    expect(visited).toEqual(expect.arrayContaining(ROUTES));
    expect(found).toEqual([]);
}, 480_000);
