import { spawn } from "node:child_process";
import { once } from "node:events";
import { vi } from "vitest";
import { ROOT } from "../../../scripts/lib/run.mjs";

/** Starts Node, or `command`, in the project's root with only these settings. */
export function launch(args: string[], settings: Record<string, string>, command = process.execPath) {
    const child = spawn(command, args, { cwd: ROOT, env: { PATH: process.env.PATH, ...settings } });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
    const exited = once(child, "close").then(([status]) => status);

    /** Its address, once it has printed one. */
    function listening(): Promise<string> {
        const address = () => {
            if (child.exitCode !== null) throw new Error(`The process ended:\n${output}`);
            return output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
        };
        return vi.waitUntil(address, { timeout: 120_000 });
    }

    function stop(signal: NodeJS.Signals = "SIGTERM") {
        child.kill(signal);
        return exited;
    }

    return { pid: child.pid, output: () => output, exited, listening, stop };
}

/** A call over a real connection. `line` is a method and a path. */
export async function send(origin: string, line: string, payload?: unknown, headers = {}) {
    const [method, path] = line.split(" ");
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(origin + path, {
        method,
        headers: { ...(isJson && { "content-type": "application/json" }), ...headers },
        body: isJson ? JSON.stringify(payload) : payload,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const body = response.headers.get("content-type")?.includes("json") ? JSON.parse(String(bytes)) : bytes;
    return { status: response.status, headers: response.headers, body };
}
