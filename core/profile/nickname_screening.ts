// Only the server runs this, so that the app need not carry Unicode's table of look-alike characters.
import unhomoglyph from "unhomoglyph";
import type { User } from "../contract/user";
import { Refusal } from "../refusal";

/** The blank Braille cell draws nothing, though Unicode counts it as a symbol. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;
const SHAPES_AN_EMOJI =
    /(?<=[\p{Extended_Pictographic}\p{Emoji_Modifier}])(\p{Join_Control}|\p{Variation_Selector}|[\u{e0020}-\u{e007f}])+|\p{Variation_Selector}(?=\u20e3)/gu;
/** Persian, Sinhala and Mongolian, among others, are spelt with joiners. Latin, Greek and Cyrillic are not. */
const SHAPES_A_LETTER =
    /(?<=[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}])(\p{Join_Control}|\p{Variation_Selector}|\u180e)/gu;

/** Alphabets of "fancy text" that Unicode does not tie to plain letters. Each runs from A to Z. */
const FANCY_ALPHABETS = [
    "ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯʀꜱᴛᴜᴠᴡxʏᴢ",
    "🅐🅑🅒🅓🅔🅕🅖🅗🅘🅙🅚🅛🅜🅝🅞🅟🅠🅡🅢🅣🅤🅥🅦🅧🅨🅩",
    "🅰🅱🅲🅳🅴🅵🅶🅷🅸🅹🅺🅻🅼🅽🅾🅿🆀🆁🆂🆃🆄🆅🆆🆇🆈🆉",
];
const PLAIN_LETTER = new Map(
    FANCY_ALPHABETS.flatMap((alphabet) =>
        [...alphabet].map((letter, place) => [letter, "abcdefghijklmnopqrstuvwxyz"[place]]),
    ),
);

const withPlainLetters = (text: string) =>
    [...text.normalize("NFKD")].map((letter) => PLAIN_LETTER.get(letter) ?? letter).join("");

/** Texts that look alike have the same skeleton, whatever their script, accents and letter case. */
export function skeletonOf(text: string): string {
    const bare = withPlainLetters(text.replace(INVISIBLE, "")).replaceAll("。", ".");
    // Unicode's table tells "I" from "i", and makes the first an "l".
    return unhomoglyph(unhomoglyph(bare).toLowerCase()).replace(/\p{M}/gu, "").replaceAll("i", "l").trim();
}

const anyOf = (words: string) => `(${words.split(" ").map(skeletonOf).join("|")})`;

/** Endings that are also names, as in "mary.jo" and "anna.li", are left out. */
const DOMAIN_ENDING = anyOf(
    "com net org info biz io co me app dev ly tv cc gg xyz top site shop store online link club fitness uk us eu ru cn",
);
const WEB_ADDRESS = new RegExp(
    String.raw`://|www\.|[^\s.]\.(${DOMAIN_ENDING}($|[^\p{L}\d])|\p{L}{2,}/)`,
    "u",
);

const STAFF = anyOf(
    "admin admins administrator moderator moderators editor staff support official helpdesk customerservice womensfitness",
);
const FILLER = anyOf("the real app fitness team customer tech");
const STAFF_TITLE = new RegExp(`^${FILLER}*${STAFF}(${FILLER}|${STAFF})*$`);
const WORD = /\p{Lu}+(?!\p{Ll})|\p{Lu}?[^\P{L}\p{Lu}]+|\p{N}/gu;

/** Whole words are judged, alone and run together, so "a.d.m.i.n" poses as staff and "badminton" does not. */
function posesAsStaff(nickname: string): boolean {
    const words = (withPlainLetters(nickname).replace(/\p{M}/gu, "").match(WORD) ?? []).map(skeletonOf);
    return words.some((_, first) =>
        words.slice(first).some((_, more) => STAFF_TITLE.test(words.slice(first, first + more + 1).join(""))),
    );
}

function hidesCharacters(nickname: string): boolean {
    const unshaped = nickname.replace(SHAPES_AN_EMOJI, "").replace(SHAPES_A_LETTER, "");
    return unshaped.search(INVISIBLE) >= 0 || !VISIBLE.test(unshaped);
}

function refuse(reason: string): never {
    throw new Refusal(422, "nickname_refused", `A nickname can't ${reason}. Please choose another.`);
}

/** Refuses a new nickname that would mislead those who read the leaderboard. */
export function screenNickname(nickname: string, role: User["role"]): void {
    if (hidesCharacters(nickname)) refuse("be blank or hold invisible characters");
    if (WEB_ADDRESS.test(skeletonOf(nickname))) refuse("be a web address");
    if (role !== "editor" && posesAsStaff(nickname)) refuse("look like that of our staff");
}
