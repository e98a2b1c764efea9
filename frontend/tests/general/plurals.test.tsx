test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
    const { PluralRules } = Intl;
    Intl.PluralRules = undefined;
    try {
        jest.isolateModules(() => {
            const { i18n } = require("@/locales/i18n");
            expect([0, 1, 2, 1200].map((count) => i18n.t("points", { count }))).toEqual([
                "0 points",
                "1 point",
                "2 points",
                "1,200 points",
            ]);
        });
    } finally {
        Intl.PluralRules = PluralRules;
    }
});
