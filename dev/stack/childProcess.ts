import {spawn} from 'node:child_process';
import path from 'node:path';

import {ROOT_DIRECTORY} from './paths';
import {type Lifecycle, SetupError} from './runMain';

const KILL_TIMEOUT_MS = 10_000;

export interface Command {
  /** Names the process in messages. */
  name: string;
  program: string;
  args: string[];
  directory?: string;
  environment?: Record<string, string>;
}

/** Runs an npm package's executable directly, so that a signal reaches it and not a wrapper. */
export function createNodeCommand(
  executable: string,
  args: string[],
  environment?: Record<string, string>,
): Command {
  return {
    name: executable,
    program: process.execPath,
    args: [path.join(ROOT_DIRECTORY, 'node_modules/.bin', executable), ...args],
    environment,
  };
}

/** Resolves when the process exits with code 0. It is terminated when the lifecycle ends. */
export function runCommand(
  lifecycle: Lifecycle,
  {name, program, args, directory, environment}: Command,
): Promise<void> {
  const child = spawn(program, args, {
    cwd: directory ?? ROOT_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const completion = new Promise<void>((resolve, reject) => {
    child.on('error', error =>
      reject(
        new SetupError(
          `Cannot run ${program} (${error.message}). Install it and add it to PATH.`,
        ),
      ),
    );
    child.on('exit', (code, signal) =>
      code === 0
        ? resolve()
        : reject(
            new SetupError(
              `${name} exited with ${signal ?? `code ${code}`}. Its output is above.`,
            ),
          ),
    );
  });
  lifecycle.addCleanup(async () => {
    child.kill('SIGTERM');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), KILL_TIMEOUT_MS);
    await Promise.allSettled([completion]);
    clearTimeout(killTimer);
  });
  return completion;
}

/** Starts a process that the command cannot do without: its exit ends the lifecycle. */
export function startRequiredService(
  lifecycle: Lifecycle,
  command: Command,
): void {
  runCommand(lifecycle, command).then(
    () => lifecycle.fail(new SetupError(`${command.name} stopped.`)),
    lifecycle.fail,
  );
}
