const CELSIUS =
    /((?:(?<!\w)-)?\b\d{2,3}(?: ?(?:-|–|to) ?-?\d{2,3})?) ?(?:℃|(?:[°º]|degrees)? ?C(?:elsius)?\b)/gi;
/** A dash straight after a digit, or between spaces, is that of a range and not a minus. */
const DEGREES = /(?:(?<!\w)-)?\d+/g;
const FAHRENHEIT = /\d ?(?:℉|(?:[°º]|degrees)? ?F(?:ahrenheit)?\b)/i;

/** To the nearest 5, as the dial of an oven goes. */
const toFahrenheit = (celsius: string) => String(Math.round((Number(celsius) * 1.8 + 32) / 5) * 5);

/** "200°C" becomes "200°C / 390°F". A step whose editor gave °F herself stays as she wrote it. */
export function withFahrenheit(step: string): string {
    if (FAHRENHEIT.test(step)) return step;
    return step.replace(
        CELSIUS,
        (written, degrees: string) => `${written} / ${degrees.replace(DEGREES, toFahrenheit)}°F`,
    );
}
