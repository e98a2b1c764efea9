import { expect, test } from "vitest";
import { screenNickname } from "../../profile/nickname_screening";

test.each([
    "\u3164\u3164\u3164",
    "\u2800\u2800\u2800",
    "\u200d\u200d\u200d",
    "\u0301\u0301\u0301",
    "\uffa0\u115f\u1160",
    "an\u00adna",
    "an\u200dna",
    "anna\ufe0f",
])("the nickname %j is refused as invisible", (nickname) => {
    expect(() => screenNickname(nickname, "member")).toThrow("invisible");
});

test.each([
    "example.com",
    "WWW.example",
    "https://example",
    "see example.co.uk",
    "example.to/ana",
    "example.\u0441\u043em",
    "ｅｘａｍｐｌｅ．ｃｏｍ",
    "example。com",
    "ana@example.org",
])("the nickname %j is refused as a web address", (nickname) => {
    expect(() => screenNickname(nickname, "member")).toThrow("web address");
});

test.each([
    "admin",
    "ADMIN",
    "Admin42",
    "adm1n",
    "adrnin",
    "Ádmín",
    "a.d.m.i.n",
    "\u0430dmin",
    "\u0391DMIN",
    "𝐚𝐝𝐦𝐢𝐧",
    "ⓐⓓⓜⓘⓝ",
    "ᴀᴅᴍɪɴ",
    "ꜱᴛᴀꜰꜰ",
    "🅐🅓🅜🅘🅝",
    "🅰\ufe0fdmin",
    "AnnaModerator",
    "supportteam",
    "0fficial Ana",
    "Women's Fitness",
])("the nickname %j is refused as posing as staff", (nickname) => {
    expect(() => screenNickname(nickname, "member")).toThrow("staff");
});

test.each([
    ...["badminton", "Stafford", "supportive sue", "Yasmin", "Padmini", "fitness fan", "Team Ana"],
    ...[
        "mary.jo",
        "anna.li",
        "ana.costa",
        "J.K. Meyer",
        "O'Brien",
        "Zoë-Anne",
        "Nguyễn Thị Ánh",
        "007",
        "ᴀɴɴᴀ",
    ],
    ...["Наташа", "Ελένη", "さくら", "王小美", "김민지", "فاطمة", "שרה", "प्रिया", "น้ำฝน", "ሰላም"],
    ...["علی\u200cرضا", "ශ්\u200dරියා", "葛\u{e0100}城さん", "🏋🏽‍♀️ Ana", "❤️❤️", "Ana 1️⃣", "Mo 🏴󠁧󠁢󠁳󠁣󠁴󠁿"],
])("the ordinary nickname %j is accepted", (nickname) => {
    expect(() => screenNickname(nickname, "member")).not.toThrow();
});

test("an editor may call herself staff", () => {
    expect(() => screenNickname("Editor Ana", "editor")).not.toThrow();
});
