import { afterEach, expect, test, vi } from "vitest";
import appConfig from "@/app.config";

afterEach(() => {
    vi.unstubAllEnvs();
    vi.restoreAllMocks();
});

function configFor(command, mode, address) {
    vi.spyOn(process, "argv", "get").mockReturnValue(["node", "expo", command]);
    vi.stubEnv("NODE_ENV", mode);
    vi.stubEnv("EXPO_PUBLIC_API_URL", address);
    return appConfig({ projectRoot: import.meta.dirname });
}

test.each([
    ["export:embed", ""],
    ["run:ios", "api.example.com"],
    ["run:android", "http://api.example.com"],
])("a release made by %s is refused with the address %j", (command, address) => {
    expect(() => configFor(command, "production", address)).toThrow("EXPO_PUBLIC_API_URL");
});

test.each([
    ["export:embed", "production", "https://api.example.com"],
    ["run:android", "development", "http://127.0.0.1:3000"],
    ["export", "production", undefined],
    ["prebuild", "development", undefined],
])("%s in %s takes the address %j", (command, mode, address) => {
    expect(configFor(command, mode, address).extra.apiUrl).toBe(address);
});
