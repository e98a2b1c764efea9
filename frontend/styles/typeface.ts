/** Phones have Inter and the icons built in by the expo-font plugin, so only the web twin has work to do. */
export function loadTypeface(): void {}
