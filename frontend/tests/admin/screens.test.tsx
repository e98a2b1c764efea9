// First, since it replaces the transport that the modules below would otherwise take.
import { CATALOGUE, mockCall, PROGRAM_ID, renderAsMember } from "../render_as_member";
import { getApps } from "@react-native-firebase/app";
import { recordError } from "@react-native-firebase/crashlytics";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { get } from "react-native-passkeys";
import { ApiError, UnreachableError } from "@/api/errors";
import { formSchema, formValuesOf } from "@/components/admin/form_values";
import { SECTIONS } from "@/components/admin/sections";
import { crashReports } from "@/services/crash_reports";
import { reportOf } from "@/services/crash_reports/report";
import { signOut } from "@/state/current_account";

const EDITOR = { status: "none", user: { role: "editor" } };
const PROGRAM = { ...CATALOGUE.programs[0], workouts: CATALOGUE.workouts, version: 3, everPublished: true };
const EXERCISES = CATALOGUE.exercises.map((each) => ({ ...each, cues: "Breathe." }));

const press = (name, role = "button") =>
    act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const callsTo = (route) =>
    mockCall.mock.calls.filter(([called]) => called === route).map(([, input]) => input);

/** Each reply is a value, or a function that may throw. Other calls find no network. */
function serverAnswers(replies) {
    mockCall.mockImplementation(async (route) => {
        if (!(route in replies)) throw new UnreachableError();
        return typeof replies[route] === "function" ? replies[route]() : replies[route];
    });
}

describe("Admin", () => {
    test("a program is reordered and saved with its version, and a conflict lets her load theirs", async () => {
        const replies = {
            "GET /admin/programs": { items: [PROGRAM] },
            "GET /admin/exercises": { items: EXERCISES },
            "PUT /admin/programs/:id": () => Promise.reject(new ApiError(409, "stale", "Changed.")),
        };
        await renderAsMember("/profile/admin", { ...EDITOR, prepare: async () => serverAnswers(replies) });
        await press(/Programs/);
        await press(/Strong Start/);
        await press("Days", "tab");
        await press("Reorder Workouts");
        await act(async () => fireEvent.press(screen.getAllByRole("button", { name: /^Move .* down$/ })[0]));
        await press("Done");
        await press("Review", "tab");
        expect(screen.getByText(/^Ready for members/)).toBeTruthy();

        replies["GET /admin/programs"] = { items: [{ ...PROGRAM, title: "Theirs", version: 4 }] };
        await press("Save");
        const [sent] = callsTo("PUT /admin/programs/:id");
        const [first, second, ...rest] = PROGRAM.workouts.map(({ id }) => id);
        expect(sent).toMatchObject({ id: PROGRAM_ID, version: 3 });
        expect(sent.workouts.map(({ id }) => id)).toEqual([second, first, ...rest]);

        await press("Drop mine and load theirs");
        replies["PUT /admin/programs/:id"] = {};
        await press("Save");
        expect(callsTo("PUT /admin/programs/:id")[1]).toMatchObject({ title: "Theirs", version: 4 });
        expect(screen.getByRole("button", { name: "New program" })).toBeTruthy();
    });

    async function openProgram(program, more = {}) {
        const replies = {
            "GET /admin/programs": { items: [program] },
            "GET /admin/workouts": { items: program.workouts.map((each) => ({ ...each, version: 1 })) },
            "GET /admin/exercises": { items: EXERCISES },
            ...more,
        };
        await renderAsMember("/profile/admin", { ...EDITOR, prepare: async () => serverAnswers(replies) });
        await act(async () => router.push(`/profile/admin/programs/${PROGRAM_ID}`));
    }

    test("Review does not call a program ready while it has more workouts than sessions", async () => {
        await openProgram({ ...PROGRAM, weeks: 1, sessionsPerWeek: 1 });
        await press("Review", "tab");
        expect(
            screen.getByText(new RegExp(`no schedule reaches: ${PROGRAM.workouts[1].title}`)),
        ).toBeTruthy();
        expect(screen.queryByText(/^Ready for members/)).toBeNull();
    });

    test("a workout saved in a draft program is not said to be published", async () => {
        await openProgram({ ...PROGRAM, published: false }, { "PUT /admin/workouts/:id": {} });
        await act(async () => router.replace(`/profile/admin/workouts/${PROGRAM.workouts[0].id}`));
        await press("Save");
        expect(screen.getByText(/^Saved. Its program is a draft/)).toBeTruthy();
    });

    test.each([
        ["is no conflict", 4, [3, 3, 3, 4]],
        ["does not hide another editor's later one", 5, [3, 3, 3]],
    ])("a save of her own whose reply was lost %s", async (_, version, versionsSent) => {
        const put = jest
            .fn()
            .mockRejectedValueOnce(new UnreachableError())
            .mockRejectedValueOnce(new ApiError(409, "stale", "Changed."))
            .mockResolvedValue({ ...PROGRAM, version });
        await openProgram(PROGRAM, { "PUT /admin/programs/:id": put });
        await press("Save");
        await act(async () => fireEvent.changeText(screen.getByLabelText("Title"), "Second thought"));
        await press("Save");
        expect(callsTo("PUT /admin/programs/:id").map((sent) => sent.version)).toEqual(versionsSent);
        expect(screen.queryAllByText("Whose version stands?")).toHaveLength(version - 4);
    });

    test.each(Object.keys(SECTIONS))(
        "an empty form of %s is not sent, and leaving one that she typed in asks first",
        async (name) => {
            const lists = Object.fromEntries(
                Object.values(SECTIONS).map(({ kind }) => [`GET /admin/${kind}`, { items: [] }]),
            );
            await renderAsMember("/profile/admin", { ...EDITOR, prepare: async () => serverAnswers(lists) });
            await act(async () => router.push(`/profile/admin/${name}/new`));
            await press("Save");
            expect(screen.getByText(/^(Title|Name) must not be empty\.$/)).toBeTruthy();
            expect(callsTo(`PUT /admin/${SECTIONS[name].kind}/:id`)).toEqual([]);
            await act(async () => fireEvent.changeText(screen.getByLabelText(/^(Title|Name)$/), "Half done"));
            await press("Back");
            await press("Discard");
            expect(screen.getByText("Admin")).toBeTruthy();
        },
    );

    test.each([
        ["1,5", 1.5],
        ["0.125", 0.125],
        ["1500", 1500],
        ["1,500", /reads two ways/],
        ["1/2", 0.5],
        ["1.1250", 1.125],
        ["half", /must be a number/],
        ["", /must be a number/],
    ])("the amount %p is %p", (qty, expected) => {
        const values = formValuesOf(SECTIONS.recipes.fields, {
            ...{ id: PROGRAM_ID, title: "Tea", dishType: "drink", difficulty: "easy", steps: ["Brew."] },
            ...{ timeMin: 1, servings: 1, kcal: 0, proteinG: 0, fatG: 0, carbsG: 0 },
            ingredients: [{ name: "water", unit: "ml" }],
        });
        values.ingredients[0].qty = qty;
        const { data, error } = formSchema(SECTIONS.recipes).safeParse(values);
        if (typeof expected === "number") expect(data.ingredients[0].qty).toBe(expected);
        else
            expect(error.issues).toMatchObject([
                { path: ["ingredients", 0, "qty"], message: expect.stringMatching(expected) },
            ]);
    });

    test("a stored amount with three decimals is shown so that it reads one way", () => {
        const values = formValuesOf(SECTIONS.recipes.fields, { ingredients: [{ qty: 1.125 }] });
        expect(values.ingredients[0].qty).toBe("1.1250");
    });
});

describe("passkeys", () => {
    const offering = (domain) => ({
        prepare: async () =>
            serverAnswers({
                "GET /auth/passkeys/domain": { domain },
                "GET /auth/passkeys": { items: [] },
                "POST /auth/passkeys/sign-in/options": { challenge: "abc" },
            }),
    });

    test.each([null, "localhost"])("with the domain %p a phone offers none", async (domain) => {
        await renderAsMember("/profile/passkeys", offering(domain));
        expect(await screen.findByText(/^Passkeys aren't available here/)).toBeTruthy();
        await act(() => signOut());
        expect(screen.getByText("Send code")).toBeTruthy();
        expect(screen.queryByText("Sign in with a passkey")).toBeNull();
    });

    test("a cancelled passkey leaves her on Welcome with the code to fall back on", async () => {
        await renderAsMember("/profile/passkeys", offering("fit.example.com"));
        expect(await screen.findByText("Add a passkey")).toBeTruthy();
        await act(() => signOut());
        get.mockRejectedValueOnce(new Error("UserCancelled"));
        await press("Sign in with a passkey");
        expect(get).toHaveBeenCalledWith({ challenge: "abc" });
        expect(screen.getByText(/^No passkey was used/)).toBeTruthy();
    });
});

describe("crash reports", () => {
    const PERSONAL = [
        "ana@example.com",
        "Bearer eyJhbGci",
        "file:///photos/front.jpg",
        "weightKg 62.5",
        "2027-01-06",
    ];
    const leaked = (report) =>
        PERSONAL.filter((fact) => JSON.stringify(report, Object.getOwnPropertyNames(report)).includes(fact));

    beforeEach(() => {
        globalThis.__DEV__ = false;
        getApps.mockReturnValue([{}]);
        recordError.mockClear();
    });
    afterEach(() => {
        globalThis.__DEV__ = true;
    });

    test("a failed request full of personal data leaves none of it in the report", () => {
        const everything = PERSONAL.join("\n");
        const error = new ApiError(500, everything, `${everything}\n    at ana (weightKg.js:62:5)`);
        Object.assign(error, { cause: everything, config: { headers: everything, data: everything } });
        error.stack = `ApiError: ${error.message}\n    at send (address at /data/ana@example.com/main.jsbundle:1:4021)`;
        crashReports.syncFailed(error, "PUT /body-entries/:date");
        crashReports.syncFailed(error, "PUT /body-entries/:date");
        expect(recordError.mock.calls.map(([, report]) => report.stack)).toEqual([
            "Error: sync PUT /body-entries/:date ApiError 500\n    at send (main.jsbundle:1:4021)",
        ]);
        expect(leaked(recordError.mock.calls[0][1])).toEqual([]);
        for (const thrown of [
            everything,
            { everything },
            Object.assign(new Error(everything), { name: everything }),
        ])
            expect(leaked(reportOf(thrown, "sync", "PUT /body-entries/2027-01-06"))).toEqual([]);
    });

    test("an uncaught error reaches Crashlytics only as a report, and without Firebase nothing is sent", () => {
        const [original, next] = [ErrorUtils.getGlobalHandler(), jest.fn()];
        ErrorUtils.setGlobalHandler(next);
        crashReports.start();
        ErrorUtils.getGlobalHandler()(new TypeError(PERSONAL.join()), true);
        ErrorUtils.setGlobalHandler(original);
        expect(next.mock.calls).toEqual([[new Error("uncaught TypeError"), true]]);
        getApps.mockReturnValue([]);
        crashReports.screenFailed(new RangeError());
        expect(recordError).not.toHaveBeenCalled();
    });
});

test("a failed sync is reported, being offline is not, and a screen that throws shows a way back", async () => {
    const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
    const send = jest.spyOn(require("@/services/crash_reports/reporter").reporter, "send");
    const account = await renderAsMember("/profile");
    await act(() => account.sync());
    expect(send).not.toHaveBeenCalled();
    serverAnswers({
        "PATCH /me": {},
        "POST /sync": () => Promise.reject(new ApiError(503, "busy", "Busy.")),
        "GET /auth/passkeys": { items: null },
    });
    await act(() => account.sync());
    await press(/Passkeys/);
    expect(screen.getByText("Something went wrong")).toBeTruthy();
    expect(send.mock.calls.map(([{ message }]) => message)).toEqual([
        "sync POST /sync ApiError 503",
        "screen TypeError",
    ]);
    await press("Back");
    expect(screen.queryByText("Something went wrong")).toBeNull();
    logged.mockRestore();
});
