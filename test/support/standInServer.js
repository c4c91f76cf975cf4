import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SCRIPT_PATH = path.join(__dirname, '../../dev/stand_in_server.py');

/** Runs the stand-in server for the calling test file. Its docstring lists the controls. */
export const setUpStandInServer = () => {
  let child;
  const server = {
    url: null,
    configure: controls =>
      fetch(`${server.url}/control`, {
        method: 'PUT',
        body: JSON.stringify(controls),
      }),
    fetchRequests: async () =>
      (await (await fetch(`${server.url}/control`)).json()).requests,
  };
  beforeAll(async () => {
    child = spawn('python3', [SCRIPT_PATH, '--port', '0'], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    [server.url] = await once(createInterface(child.stdout), 'line');
  });
  afterAll(() => child.kill());
  return server;
};
