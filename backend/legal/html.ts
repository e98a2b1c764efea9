import type { LegalPage } from "./pages";

const STYLE = `
    :root { color-scheme: light dark }
    body { max-width: 40rem; margin: auto; padding: 1rem 1.25rem 3rem; font: 1rem/1.55 system-ui, sans-serif;
           overflow-wrap: anywhere; color: #3a3335; background: #fafafa }
    h1, h2 { color: #008080; line-height: 1.2 }
    h2 { margin-top: 2rem; font-size: 1.2rem }
    @media (prefers-color-scheme: dark) { body { color: #fafafa; background: #3a3335 } h1, h2 { color: #4fd1c5 } }`;

function element(tag: string, text: string): string {
    return `<${tag}>${text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)}</${tag}>`;
}

export function htmlOf({ title, sections }: LegalPage): string {
    return [
        '<!doctype html><html lang="en"><meta charset="utf-8">',
        '<meta name="viewport" content="width=device-width, initial-scale=1">',
        element("title", `${title} · Women's Fitness`),
        `<style>${STYLE}</style><main>`,
        element("h1", title),
        ...sections.flatMap((section) =>
            section.map((text, place) => element(place === 0 ? "h2" : "p", text)),
        ),
        "</main></html>",
    ].join("\n");
}
