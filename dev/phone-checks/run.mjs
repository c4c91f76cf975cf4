// npm run check:phone: the checks of the phone builds that need no native SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  checkAddressIsRequired,
  checkBundleSources,
  checkHermesBytecode,
  checkReleaseBundle,
} from './bundles.mjs';
import {
  checkAndroidPermissions,
  checkAutolinking,
  checkCodegen,
  checkVersions,
} from './nativeProjects.mjs';

// In order: the second and third checks read the first one's output.
const PLATFORM_CHECKS = [
  ['the release bundle builds with the configured address', checkReleaseBundle],
  ['the bundle has no source from dev/ or test/', checkBundleSources],
  ['Hermes compiles the bundle', checkHermesBytecode],
  ['a release bundle without an HTTPS address fails', checkAddressIsRequired],
  ['every native library is autolinked', checkAutolinking],
  ['codegen accepts every library', checkCodegen],
];

const runCheck = (title, check) => {
  try {
    check();
    console.log(`PASS ${title}`);
  } catch (error) {
    console.error(`FAIL ${title}\n${error.message}`);
    process.exitCode = 1;
  }
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'petalfall-phone-'));
try {
  for (const platform of ['ios', 'android']) {
    for (const [title, check] of PLATFORM_CHECKS) {
      runCheck(`${platform}: ${title}`, () =>
        check({ platform, outputDirectory }),
      );
    }
  }
  runCheck('android: no library adds a permission', checkAndroidPermissions);
  runCheck("both projects have package.json's version", checkVersions);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
