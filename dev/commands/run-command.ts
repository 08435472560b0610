import { spawnSync } from 'node:child_process';
import { serverSettings } from './settings';

/** Runs `command` in the terminal with the server's settings, and exits if it fails. */
export function runCommand(command: string, commandArguments: readonly string[]): void {
  const { status, error } = spawnSync(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...serverSettings },
  });
  if (error) {
    console.error(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
