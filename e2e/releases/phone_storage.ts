/** All that the web build has stored but her tokens. `files` holds base64, by "/<user id>:<area>/<name>". */
export function readPhone({ page }) {
    return page.evaluate(async () => {
        const files = {};
        for (const name of await caches.keys()) {
            for (const request of await (await caches.open(name)).keys()) {
                const bytes = new Uint8Array(await (await caches.match(request)).arrayBuffer());
                files[new URL(request.url).pathname] = btoa(String.fromCharCode(...bytes));
            }
        }
        const values = Object.entries(localStorage).filter(([key]) => key !== "credentials");
        return { values: Object.fromEntries(values), files };
    });
}

export function fillPhone({ page }, stored) {
    return page.evaluate(async ({ values, files }) => {
        Object.assign(localStorage, values);
        for (const [path, base64] of Object.entries(files)) {
            const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
            await (await caches.open(path.split("/")[1])).put(path, new Response(bytes));
        }
    }, stored);
}
