import moment from "moment-timezone";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect, test } from "vitest";

test("the bundle's cut time-zone data has every zone, with the same offsets as the server's", () => {
    const file = createRequire(import.meta.url)("../scripts/time_zones")();
    const { zones, links } = JSON.parse(readFileSync(file, "utf8"));
    const cut = new Map(zones.map((packed) => new moment.tz.Zone(packed)).map((zone) => [zone.name, zone]));
    const aliases = links.map((link) => link.split("|")).map(([zone, alias]) => [alias, cut.get(zone)]);
    const byName = new Map([...cut, ...aliases]);
    const times = Array.from({ length: 300 }, (_, step) => Date.UTC(2020, 0, 2 + step * 97));

    for (const name of moment.tz.names()) {
        const offsets = (zone) => times.map((time) => zone.utcOffset(time));
        expect(offsets(byName.get(name)), name).toEqual(offsets(moment.tz.zone(name)));
    }
});
