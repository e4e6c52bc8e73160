import {execFileSync, type ExecFileSyncOptions} from 'node:child_process';

export const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

/** Returns stdout. Throws an error that includes stderr when the exit code is not 0. */
export function runCommand(
  executablePath: string,
  args: string[],
  options: Pick<ExecFileSyncOptions, 'cwd' | 'env'>,
): string {
  return execFileSync(executablePath, args, {...options, encoding: 'utf8', stdio: 'pipe'});
}
