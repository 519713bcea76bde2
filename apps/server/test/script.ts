import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** Runs one of the server's TypeScript files as a process of its own, with only this environment. */
export function runScript(file: string, args: string[] = [], env: NodeJS.ProcessEnv = {}) {
  const cwd = fileURLToPath(new URL('..', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', file, ...args], { cwd, env });

  const lines: string[] = [];
  const output = createInterface(child.stdout).on('line', (line) => lines.push(line));
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], errors]) => ({ exitCode, errors }),
  );

  return {
    lines,
    ended,

    /** The first match of the pattern in what it prints from now on. */
    printed(pattern: RegExp) {
      return new Promise<string>((resolve, reject) => {
        output.on('line', (line) => {
          const match = pattern.exec(line);
          if (match) resolve(match[0]);
        });
        void ended.then(({ errors }) => reject(new Error(`${file} ended early. ${errors}`)));
      });
    },

    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}

export const LOOPBACK_URL = /http:\/\/127\.0\.0\.1:\d+/;
