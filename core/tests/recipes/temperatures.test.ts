import { expect, test } from "vitest";
import { withFahrenheit } from "../../recipes/temperatures";

test.each([
    ["Heat to 210°C (190°C fan).", "Heat to 210°C / 410°F (190°C / 375°F fan)."],
    ["It is done at 74 °C.", "It is done at 74 °C / 165°F."],
    ["Bake at 180C", "Bake at 180C / 355°F"],
    ["Bake at 180℃", "Bake at 180℃ / 355°F"],
    ["Bake at 160–180 degrees Celsius", "Bake at 160–180 degrees Celsius / 320–355°F"],
])("°F is given beside °C in %j", (step, shown) => expect(withFahrenheit(step)).toBe(shown));

test.each(["Heat to 180°C (350°F).", "Line an 18 cm tin with 12 cases.", "Turn the tray 180 degrees."])(
    "%j stays as written",
    (step) => expect(withFahrenheit(step)).toBe(step),
);

test.each([
    ["Freeze at -18°C.", "Freeze at -18°C / 0°F."],
    ["Keep at -25 to -20°C.", "Keep at -25 to -20°C / -15 to -5°F."],
])("a temperature below zero keeps its sign: %s", (step, shown) => {
    expect(withFahrenheit(step)).toBe(shown);
});
