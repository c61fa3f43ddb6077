import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  getOutput: () => string;
  /** Sends `signal` and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Starts a server on a free loopback port. The default is the built server. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments: string[] = ["server/dist/main.js"],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...environment },
  });
  const exit = once(child, "close");
  let output = "";
  child.stderr.on("data", (chunk) => (output += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const address = /listening at (http:\/\/[\d.:]+)/.exec(output)?.[1];
      if (address) resolve(address);
    });
    void exit.then(([code]) => reject(new Error(`Server exited with code ${code}: ${output}`)));
  });

  async function stopProcess(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }
  return { url, child, getOutput: () => output, stop: stopProcess };
}
