// Runs the server's Python interpreter in server/ with the given arguments.
import { spawnSync } from 'node:child_process';
import { SERVER_DIRECTORY } from './paths.mjs';
import { getPythonPath } from './venv.mjs';

const { status } = spawnSync(getPythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
