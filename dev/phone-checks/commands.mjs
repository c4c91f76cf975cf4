import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths.mjs';

export const getModulePath = relativePath =>
  path.join(ROOT_DIRECTORY, 'node_modules', relativePath);

/** Returns the command's stdout, or throws an error that contains its output. */
export const runCommand = (executable, args, environment = {}) => {
  const { error, status, stdout, stderr } = spawnSync(executable, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${args.join(' ')} exited with status ${status}:\n${stdout}${stderr}`,
    );
  }
  return stdout;
};

export const runReactNative = (args, environment) =>
  runCommand(
    process.execPath,
    [getModulePath('react-native/cli.js'), ...args],
    environment,
  );
