import { Text } from "@/components/general/text";

/** One line of an exercise's cues. A short label before a colon is set in bold. */
export function Cue({ line }: { line: string }) {
    const label = /^[^:.]{1,24}:/.exec(line)?.[0] ?? "";
    return (
        <Text>
            <Text bold>{label}</Text>
            {line.slice(label.length)}
        </Text>
    );
}
