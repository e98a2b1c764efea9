import { CATALOGUE, renderAsMember } from "../render_as_member";
import { screen } from "expo-router/testing-library";

const [strongStart] = CATALOGUE.programs;
CATALOGUE.programs.push({
    ...strongStart,
    id: "flow",
    title: "Deep Flow",
    level: "advanced",
    goals: ["calm"],
});
CATALOGUE.workouts.push({ ...CATALOGUE.workouts[0], id: "flow-1", programId: "flow" });

async function listedFor(user) {
    await renderAsMember("/train/programs", { user });
    const lines = await screen.findAllByText(/^(Strong Start|Deep Flow|Your plan)$/);
    return lines.map((line) => line.props.children);
}

test("with no answers, Strong Start leads the list as her plan", async () => {
    expect(await listedFor({})).toEqual(["Strong Start", "Your plan", "Deep Flow"]);
});

test("her plan is listed ahead of gentler programs", async () => {
    expect(await listedFor({ goal: "calm" })).toEqual(["Deep Flow", "Your plan", "Strong Start"]);
});
