import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ApiProcess {
  baseUrl: string;
  /** Ends the process at once, as a crash does. */
  kill(): Promise<void>;
}

/** Starts the dev API as a child process on loopback. Port 0 selects a free port. */
export async function startApiProcess(
  databaseUrl: string,
  port = 0,
): Promise<ApiProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/api/main.ts'],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: String(port),
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const [firstLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(([exitCode]) =>
      Promise.reject(new Error(`the API exited with code ${exitCode}`)),
    ),
  ]);
  return {
    baseUrl: firstLine.slice(firstLine.indexOf('http://')),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
