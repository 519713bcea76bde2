import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the app as it is released, into a new temporary folder. */
export function buildDesktop() {
  const folder = mkdtempSync(path.join(tmpdir(), 'bahi-desktop-'));
  execFileSync('npx', ['vite', 'build', '--outDir', folder, '--logLevel', 'error'], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
  return folder;
}

export default function setup(project) {
  const folder = buildDesktop();
  project.provide('build', folder);
  return () => rmSync(folder, { recursive: true });
}
