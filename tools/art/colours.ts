export const FOOD_COLOURS = {
    white: "#FFFDF6",
    cream: "#F6E7C4",
    oat: "#E3C795",
    tan: "#CFA066",
    golden: "#E9AB45",
    yellow: "#FAD25A",
    orange: "#F5912F",
    rust: "#CF6230",
    red: "#E2432F",
    berry: "#CE2F5A",
    salmon: "#F79273",
    pink: "#EE8FA8",
    beet: "#8C2350",
    blue: "#4B4E94",
    brown: "#96603A",
    chocolate: "#583526",
    black: "#38302F",
    pale: "#CFE29A",
    lime: "#9BC653",
    green: "#47953F",
};

function mix(colour: string, target: number, share: number): string {
    const channels = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
    return `rgb(${channels.map((value) => Math.round(value + (target - value) * share)).join()})`;
}

export const darker = (colour: string, share = 0.14): string => mix(colour, 0, share);

export const lighter = (colour: string, share = 0.35): string => mix(colour, 255, share);
