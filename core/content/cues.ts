export interface Cue {
    /** A few words before a colon, such as "Breathing". The movement itself has none. */
    label: string | null;
    text: string;
}

/** An exercise's cues, one a line, in the order that the editor wrote them. */
export function cuesOf(cues: string): Cue[] {
    return cues
        .split("\n")
        .map((line) => line.trim())
        .filter(Boolean)
        .map((line) => {
            const [, label = null, text = line] = /^([^:.]{1,24}):\s+(.+)/.exec(line) ?? [];
            return { label, text };
        });
}

/** The order in which to teach them: she sets up before she moves. */
export function lessonOf(cues: string): Cue[] {
    const all = cuesOf(cues);
    const setUp = all.filter(({ label }) => /^set.?up$/i.test(label ?? ""));
    return [...setUp, ...all.filter((cue) => !setUp.includes(cue))];
}
