import type { UnitSystem } from "@fitness/core/units";
import { getLocales } from "expo-localization";

/** The United States, Liberia and Myanmar. */
const IMPERIAL_REGIONS = ["US", "LR", "MM"];

/** The units that people use where the phone's region is. */
export function phoneUnits(): UnitSystem {
    return IMPERIAL_REGIONS.includes(getLocales()[0].regionCode ?? "") ? "imperial" : "metric";
}
