import type { Exercise } from "../exercise";
import type { Pose } from "../figure/pose";
import { HINGE, SQUAT } from "../poses/legs";
import { foot, free, loop, to, toes } from "../poses/notation";
import { HIGH_PLANK, PLANK_FEET, STANDING } from "../poses/positions";
import { LOW_PLANK } from "../poses/upper_body";

export interface Scene {
    tone: "step" | "mistake" | "fix";
    label: string;
    /** The part of her that the scene marks. */
    focus?: "back" | "whole body" | "heels" | "shins";
    /** One or two lines of at most 40 characters. */
    caption: string[];
    /** Starts and ends in the lesson's first pose, so that scenes join without a cut. */
    movement: Exercise;
}

type Script = Omit<Scene, "movement"> & { shown: Pose };

const step = (label: string, shown: Pose, ...caption: string[]): Script => ({
    tone: "step",
    label,
    shown,
    caption,
});

const marked =
    (tone: Scene["tone"], label: string) =>
    (focus: Scene["focus"], shown: Pose, ...caption: string[]): Script => ({
        tone,
        label,
        focus,
        shown,
        caption,
    });
const mistake = marked("mistake", "Common mistake");
const fix = marked("fix", "The fix");

const lesson = (start: Pose, script: Script[]): Scene[] =>
    script.map(({ shown, ...scene }) => ({
        ...scene,
        movement: loop(shown, [to(start, 1.4, 0.8), to(shown, 1.6, scene.focus ? 2.6 : 1.4)]),
    }));

const HEELS_UP: Pose = { hip: [0, 53], lean: 14, nod: -6, arms: free(100, 94), legs: toes(0, 30) };
const CHEST_DOWN: Pose = { ...SQUAT, hip: [-24, 52], lean: 62, curl: 50, nod: -12, arms: free(135, 128) };

const HINGE_START: Pose = { ...STANDING, arms: free(172) };
const ROUNDED: Pose = { hip: [-9, 87], lean: 68, curl: 62, nod: 8, arms: free(184), legs: foot(0) };
const SQUATTED: Pose = { hip: [-15, 57], lean: 24, nod: -12, arms: free(172), legs: foot(0) };

const SAGGING: Pose = { ...HIGH_PLANK, hip: [80, 20], lean: 54, curl: -34, nod: 14, legs: PLANK_FEET };
const CHIN_FIRST: Pose = { ...LOW_PLANK, hip: [76, 46], lean: 102, curl: 14, nod: 30 };

// prettier-ignore
export const LESSONS: Record<string, Scene[]> = {
    squat: lesson(STANDING, [
        step("Set-up", STANDING, "Stand with feet shoulder-width apart,", "toes turned out a little."),
        step("The squat", SQUAT, "Breathe in and bend hips and knees", "together. Breathe out to stand."),
        mistake("heels", HEELS_UP, "The heels lift and your weight", "tips onto your toes."),
        fix("heels", SQUAT, "Sit further back and keep", "your whole foot on the floor."),
        mistake("back", CHEST_DOWN, "The chest drops and the back rounds."),
        fix("back", SQUAT, "Keep your back long. Go only as low", "as you can hold that line."),
        step("Your turn", SQUAT, "Hips back, chest proud, heels down."),
    ]),
    "hip-hinge": lesson(HINGE_START, [
        step("Set-up", HINGE_START, "Stand with feet hip-width apart", "and your knees soft."),
        step("The hip hinge", HINGE, "Push your hips back as your chest tips.", "Squeeze your glutes to stand."),
        mistake("back", ROUNDED, "The hips stay put and the back", "rounds to reach the floor."),
        fix("back", HINGE, "Keep your spine long. When your hips", "stop moving, you are low enough."),
        mistake("shins", SQUATTED, "The knees slide forward", "and it turns into a squat."),
        fix("shins", HINGE, "Send your hips back, not down.", "Your shins stay nearly upright."),
        step("Your turn", HINGE, "Soft knees, hips back, long spine."),
    ]),
    "push-up": lesson(HIGH_PLANK, [
        step("Set-up", HIGH_PLANK, "Hands just wider than your shoulders,", "glutes and middle tight."),
        step("The push-up", LOW_PLANK, "Breathe in and lower, elbows angled", "back. Breathe out and press up."),
        mistake("whole body", SAGGING, "The hips sag and the", "lower back takes the load."),
        fix("whole body", LOW_PLANK, "Tuck your tailbone and keep", "one line from head to heels."),
        mistake("whole body", CHIN_FIRST, "The chin reaches down", "while the hips stay high."),
        fix("whole body", LOW_PLANK, "Lead with your chest", "and lower as one piece."),
        step("Your turn", LOW_PLANK, "If the line breaks, put your hands", "on a chair or your knees down."),
    ]),
};
