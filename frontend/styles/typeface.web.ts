import inter from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";

/** Text is drawn in the system's face until Inter arrives. */
export function loadTypeface(): void {
    document.fonts.add(new FontFace("Inter", `url(${inter})`, { weight: "100 900", display: "swap" }));
}
