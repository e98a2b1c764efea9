import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import activity from "./en/activity.json";
import admin from "./en/admin.json";
import auth from "./en/auth.json";
import billing from "./en/billing.json";
import body from "./en/body.json";
import calendar from "./en/calendar.json";
import celebration from "./en/celebration.json";
import common from "./en/common.json";
import crash from "./en/crash.json";
import home from "./en/home.json";
import leaderboard from "./en/leaderboard.json";
import library from "./en/library.json";
import passkeys from "./en/passkeys.json";
import profile from "./en/profile.json";
import programs from "./en/programs.json";
import recipes from "./en/recipes.json";
import record from "./en/record.json";
import reminders from "./en/reminders.json";
import sync from "./en/sync.json";
import workout from "./en/workout.json";

const en = {
    activity,
    admin,
    auth,
    billing,
    body,
    calendar,
    celebration,
    common,
    crash,
    home,
    leaderboard,
    library,
    passkeys,
    profile,
    programs,
    recipes,
    record,
    reminders,
    sync,
    workout,
};

declare module "i18next" {
    interface CustomTypeOptions {
        defaultNS: "common";
        resources: typeof en;
    }
}

/** For code outside components. Components call `useTranslation("<subject>")`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: "en",
    fallbackLng: "en",
    defaultNS: "common",
    resources: { en },
    initAsync: false,
    // Strings are only ever drawn as text, never as HTML.
    interpolation: { escapeValue: false },
});
