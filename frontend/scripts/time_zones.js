const fs = require("node:fs");
const path = require("node:path");

const [FIRST_YEAR, LAST_YEAR] = [2020, 2100];

/** The path of moment-timezone's data cut to the years that a member can live in: 50 KB instead of 730. */
module.exports = function timeZonesFile() {
    const { version, zones, links } = require("moment-timezone/data/packed/latest.json");
    const file = path.join(
        __dirname,
        `../node_modules/.time_zones/${version}-${FIRST_YEAR}-${LAST_YEAR}.json`,
    );
    if (!fs.existsSync(file)) {
        const { tz } = require("moment-timezone/moment-timezone-utils");
        // Every name is cut as a zone of its own, since a link to a zone that has become a link is not followed.
        tz.load({ version, zones, links });
        const all = tz.names().map((name) => ({ ...tz.zone(name), name }));
        const cut = tz.filterLinkPack(
            { version, zones: all, links: [], countries: [] },
            FIRST_YEAR,
            LAST_YEAR,
        );
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, JSON.stringify(cut));
    }
    return file;
};
