import { renderAsMember } from "../render_as_member";
import { act, screen } from "expo-router/testing-library";
import { signOut } from "@/state/current_account";

test("a member who has not been onboarded is sent there from any address", async () => {
    await renderAsMember("/train", { user: { nickname: null } });
    expect(await screen.findByText("About you")).toBeTruthy();
    expect(screen).toHavePathname("/onboarding");
});

test("offline, the app opens from the phone's cache, and signing out leads to Welcome", async () => {
    await renderAsMember("/profile");
    expect(await screen.findByText(/You're offline/)).toBeTruthy();
    expect(new Date().toISOString()).toMatch(/^2027-01-06T09:00/);
    await act(() => signOut());
    expect(await screen.findByText("Send code")).toBeTruthy();
});
