import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";
import { installSystemPackage } from "./system_packages.mjs";
import { run } from "./run.mjs";

export const BROWSER_ARGUMENTS = [
    "--disable-quic",
    "--disable-background-networking",
    "--disable-component-update",
];

const COMMANDS = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const INSTALLED = [
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    join(process.env.PROGRAMFILES ?? "", "Google/Chrome/Application/chrome.exe"),
];

function findBrowser() {
    if (process.env.CHROME_PATH) return process.env.CHROME_PATH;
    const onPath = COMMANDS.flatMap((name) =>
        (process.env.PATH ?? "").split(delimiter).map((folder) => join(folder, name)),
    );
    return [...onPath, ...INSTALLED, chromium.executablePath()].find(existsSync);
}

/** The machine's Chrome or Chromium. */
export function browserPath() {
    const path = findBrowser();
    if (!path) throw new Error("No Chrome or Chromium was found. Install one, or name it in CHROME_PATH.");
    return path;
}

/** Gets a browser if there is none: Debian's where we may install it, else Playwright's. */
export function ensureBrowser() {
    if (!findBrowser() && !installSystemPackage("chromium"))
        run("npx", ["playwright-core", "install", "chromium"]);
}
