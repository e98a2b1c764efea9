/** A small phone, for `app.open`. */
export const NARROW = { viewport: { width: 320, height: 640 } };

/** Runs in the page. A browser has no setting for text size, so each text is zoomed as a phone would scale it. */
function scaleTexts(scale: number) {
    // The web build drops the props that limit growth, so they are read from React's own tree.
    function growthOf(element) {
        let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
        for (let depth = 0; fiber && depth < 6; depth++, fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false) return 1;
            if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
            if (depth > 0 && fiber.stateNode instanceof Element) break;
        }
        return scale;
    }
    new MutationObserver(() => {
        for (const text of document.querySelectorAll("[dir=auto]")) text.style.zoom = growthOf(text);
    }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Restarts the app as on a phone with large text: texts grow up to their own limits, and `fontScale` says so. */
export async function withLargeText(phone, scale = 1.6) {
    // The address is not that of her screen until the app has opened.
    await phone.page.getByRole("heading").first().waitFor();
    const context = phone.page.context();
    await context.addInitScript(scaleTexts, scale);
    for (const url of await phone.page.evaluate(() =>
        [...document.scripts].map(({ src }) => src).filter(Boolean),
    )) {
        const script = await (await fetch(url)).text();
        const body = script.replaceAll(/\bfontScale:1\b/g, `fontScale:${scale}`);
        if (body !== script)
            await context.route(url, (route) => route.fulfill({ contentType: "text/javascript", body }));
    }
    await phone.page.reload();
    return phone;
}

/** The texts on show that are cut short, or that run off a side of the screen outside a sideways list. */
export function cutTexts({ page }): Promise<string[]> {
    return page.evaluate(() => {
        const scrollsSideways = (element) =>
            element &&
            (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
                scrollsSideways(element.parentElement));
        return [...document.querySelectorAll("div[dir=auto], h1, h2")]
            .filter((text) => {
                const { left, right, width } = text.getBoundingClientRect();
                if (width === 0 || !/\w/.test(text.textContent)) return false;
                const offScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
                return offScreen || text.scrollWidth > text.clientWidth + 1;
            })
            .map((text) => text.textContent);
    });
}
