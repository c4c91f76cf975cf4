import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from './paths.mjs';

/** Returns the interpreter of the server's virtual environment. */
export const getPythonPath = () => {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
  if (!existsSync(pythonPath)) {
    throw new Error(
      "server/.venv does not exist. Install the server's packages as README.md describes.",
    );
  }
  return pythonPath;
};

/** Runs `python -m petalfall command` and returns its standard output. */
export const runServerCommand = (command, input) =>
  execFileSync(getPythonPath(), ['-m', 'petalfall', command], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    input,
  });
