import { ensureBrowser } from "../../scripts/lib/browser.mjs";
import { buildWebIfStale } from "../../scripts/lib/build_web.mjs";

export default function setup() {
    ensureBrowser();
    buildWebIfStale();
}
