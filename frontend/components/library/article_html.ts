import { micromark } from "micromark";

// micromark escapes every "<", ">" and quote in the text, so these can match only the tags that it wrote.
const IMAGE = /<img src="[^"]*" alt="([^"]*)"[^>]*>/g;
const OTHER_LINK = /<a href="(?!https?:\/\/|mailto:)[^"]*"[^>]*>/gi;

/** Raw HTML stays text. An image becomes its description. Only web and mail links keep their address. */
export function articleHtml(markdown: string): string {
    return micromark(markdown).replace(IMAGE, "$1").replace(OTHER_LINK, "<a>");
}
