import palette from "@/styles/palette.json";

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
    const [red, green, blue] = [1, 3, 5]
        .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
        .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
    const [dim, bright] = colours.map(luminance).sort((a, b) => a - b);
    return (bright + 0.05) / (dim + 0.05);
}

const INKS_BY_GROUND = {
    ground: ["text", "muted", "primary", "danger", "medal"],
    card: ["text", "muted", "primary", "danger", "medal"],
    fill: ["text", "muted"],
    tint: ["text", "muted", "onTint"],
    dangerTint: ["text", "danger"],
    primary: ["onPrimary"],
    rest: ["onRest"],
    button: ["onButton"],
};

test.each(Object.entries(palette))("%s text has a contrast of 4.5, and outlines of 3", (_scheme, colors) => {
    const faint = Object.entries(INKS_BY_GROUND).flatMap(([ground, inks]) =>
        inks.filter((ink) => contrast(colors[ink], colors[ground]) < 4.5).map((ink) => `${ink} on ${ground}`),
    );
    expect(faint).toEqual([]);
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
});
