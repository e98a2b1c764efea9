import { describe, expect, it } from "vitest";
import { FIGURES } from "../../clips/drawing/figures";
import { handsOf } from "../../clips/drawing/props";
import { motionOf } from "../../clips/drawing/stage";
import { trunkEdges } from "../../clips/drawing/trunk";
import { outlineOf } from "../../clips/drawing/woman";
import { BONES } from "../../clips/figure/body";
import { sample, staysPut } from "../../clips/figure/motion";
import { limbsOf, spineAngle } from "../../clips/figure/skeleton";
import {
    angleOf,
    degrees,
    direction,
    distance,
    dot,
    heading,
    span,
    TOWARD_VIEWER,
    unwrap,
} from "../../clips/figure/vector";
import { EXERCISES } from "../../clips/poses";
import { LESSONS } from "../../clips/technique/lessons";

const LIMBS = [
    ["arm", 0],
    ["arm", 1],
    ["leg", 0],
    ["leg", 1],
] as const;

/** Degrees that a supple adult reaches. Negative is extension, or a pointed foot. */
const RANGES = {
    spine: [-65, 65],
    neck: [-45, 45],
    shoulder: [-80, 90],
    elbow: [0, 155],
    wrist: [0, 105],
    knee: [-1, 158],
    hip: [-45, 150],
    ankle: [-75, 45],
};

/** Flesh and the mat give this many centimetres. */
const GIVE = 1.5;

const apart = (a, b) => degrees(Math.acos(Math.min(1, dot(a, b))));

function jointAngles({ view, trunk, arm, leg }) {
    const angles = [
        ["spine", trunk.curl],
        ["neck", trunk.nod],
    ];
    for (const { root, middle, end, tip } of arm) {
        const forward = view === "side" ? direction(spineAngle(trunk, 1) + 90) : TOWARD_VIEWER;
        angles.push(["shoulder", 90 - apart(heading(root, middle), forward)]);
        angles.push(["elbow", apart(heading(root, middle), heading(middle, end))]);
        angles.push(["wrist", apart(heading(middle, end), heading(end, tip))]);
    }
    for (const { root, middle, end, endAngle, turn } of leg) {
        const [thigh, shin] = [heading(root, middle), heading(middle, end)];
        const backward = view === "side" && unwrap(angleOf(shin) - angleOf(thigh)) < 0;
        angles.push(["knee", apart(thigh, shin) * (backward ? -1 : 1)]);
        angles.push(["ankle", apart(shin, direction(endAngle, turn)) - 90]);
        const hip =
            view === "side"
                ? unwrap(spineAngle(trunk, 0) + 180 - angleOf(thigh), 50)
                : apart(thigh, direction(spineAngle(trunk, 0) * (leg[0].root === root ? 1 : -1) + 180));
        angles.push(["hip", hip]);
    }
    return angles;
}

const LESSON_SCENES = Object.entries(LESSONS).flatMap(([slug, scenes]) =>
    scenes.map(({ movement }, index) => [`${slug} lesson, scene ${index + 1}`, movement] as const),
);

describe.each([...Object.entries(EXERCISES), ...LESSON_SCENES])("%s", (_slug, exercise) => {
    const motion = motionOf(exercise);
    const moments = sample(motion, Math.ceil(motion.seconds * 12));
    const skeletons = moments.map(({ skeleton }) => skeleton);

    it("keeps every limb's length", () => {
        const errors = skeletons.flatMap((skeleton) =>
            LIMBS.flatMap(([part, side]) => {
                const { root, middle, end } = skeleton[part][side];
                return [
                    distance(root, middle) - BONES[part].upper,
                    distance(middle, end) - BONES[part].lower,
                ];
            }),
        );
        expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.001);
    });

    it("bends no joint past its range", () => {
        const strained = skeletons
            .flatMap(jointAngles)
            .filter(([joint, angle]) => !(angle >= RANGES[joint][0] && angle <= RANGES[joint][1]))
            .map(([joint, angle]) => `${joint} ${Math.round(angle)}`);
        expect([...new Set(strained)].join(", ")).toBe("");
    });

    it("stays above the floor, and rests on it or on a bench", () => {
        const lowest = Math.min(
            ...skeletons.flatMap(outlineOf).map(([centre, radius]) => centre[1] - radius),
        );
        // With her feet on a cable machine's plate, only the bench carries her.
        const [bench, machine] = ["bench", "cable machine"].map((kind) =>
            exercise.gear?.find((piece) => piece.kind === kind),
        );
        const seat = Math.min(
            ...skeletons
                .flatMap((skeleton) => trunkEdges(skeleton, "hips", FIGURES.young.build))
                .flat()
                .map(([, y]) => y),
        );
        expect(lowest).toBeGreaterThan(-GIVE);
        expect(Math.abs(machine?.brace === "feet" ? seat - bench.height : lowest)).toBeLessThan(GIVE);
    });

    it("leaves planted hands, feet, knees and elbows where they are", () => {
        const slips = moments.flatMap(({ skeleton, from, to }) =>
            LIMBS.map(([part, side]) => {
                const limb = limbsOf(from, part)[side];
                if (!staysPut(limb, limbsOf(to, part)[side])) return 0;
                const [x, y] = span(
                    limb.at,
                    skeleton[part][side][limb.kind === "planted" ? "tip" : "middle"],
                );
                return Math.hypot(x, y);
            }),
        );
        expect(Math.max(...slips)).toBeLessThan(0.3);
    });

    it("has no jump at a keyframe or where the loop joins", () => {
        let time = 0;
        const jumps = exercise.keyframes.flatMap((key, index) => {
            const leaves = time + key.pause;
            time = leaves + exercise.keyframes[(index + 1) % exercise.keyframes.length].seconds;
            return [leaves, time].flatMap((edge) => {
                const [before, after] = [-1e-4, 1e-4].map((step) =>
                    outlineOf(motion.at(motion.seconds + edge + step).skeleton),
                );
                return before.map(([centre], point) => distance(centre, after[point][0]));
            });
        });
        expect(Math.max(...jumps)).toBeLessThan(1);
    });
});

describe("the barbell", () => {
    /** The middle of the bar at each moment of a lift seen from the side. */
    const barPath = (slug) =>
        sample(motionOf(EXERCISES[slug]), 42).map(({ skeleton }) => handsOf(skeleton)[0]);

    it.each(["barbell-squat", "deadlift"])("stays over her feet in %s", (slug) => {
        const [heel, ball] = [-2.5, 13];
        const xs = barPath(slug).map(([x]) => x);
        expect(Math.min(...xs)).toBeGreaterThan(heel);
        expect(Math.max(...xs)).toBeLessThan(ball);
    });

    it("comes to rest with its plates on the floor in the deadlift", () => {
        const lowest = Math.min(...barPath("deadlift").map(([, y]) => y));
        expect(lowest).toBeCloseTo(EXERCISES.deadlift.gear[0].plateRadius, 0);
    });
});
