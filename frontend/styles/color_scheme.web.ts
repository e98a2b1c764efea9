import { create } from "zustand";

// Chromium drops a query's change event if `matches` is read between the change and the next frame.
// React Native Web reads its query on each render, so the app keeps one of its own and reads it once.
const prefersDark = window.matchMedia("(prefers-color-scheme: dark)");
const schemeOf = ({ matches }: { matches: boolean }) => (matches ? "dark" : "light");

export const useColorScheme = create(() => schemeOf(prefersDark));

prefersDark.addEventListener("change", (event) => useColorScheme.setState(schemeOf(event)));
