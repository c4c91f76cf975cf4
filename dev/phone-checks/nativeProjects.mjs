import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths.mjs';
import { getModulePath, runCommand, runReactNative } from './commands.mjs';

const readProjectFile = relativePath =>
  readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');

const readLinkedLibraries = () =>
  JSON.parse(runReactNative(['config'])).dependencies;

const hasPodspec = packageName =>
  readdirSync(getModulePath(packageName)).some(name =>
    name.endsWith('.podspec'),
  );

export const checkAutolinking = ({ platform }) => {
  const libraries = readLinkedLibraries();
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const unlinkedNames = Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasPodspec(name))
    .filter(name => !libraries[name]?.platforms[platform]);
  assert.deepEqual(unlinkedNames, []);
};

export const checkCodegen = ({ platform, outputDirectory }) => {
  const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
  runCommand(process.execPath, [
    getModulePath('react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  assert(
    readdirSync(codegenDirectory, { recursive: true }).some(name =>
      name.includes('ReactNativeBlobUtilSpec'),
    ),
    `Codegen wrote no library specs to ${codegenDirectory}`,
  );
};

const findPermissions = manifest =>
  manifest.match(/(?<=android:name=")android\.permission\.\w+/g) ?? [];

const readLibraryManifests = ({ platforms }) => {
  const directory = path.join(platforms.android.sourceDir, 'src', 'main');
  return readdirSync(directory)
    .filter(name => name.startsWith('AndroidManifest'))
    .map(name => readFileSync(path.join(directory, name), 'utf8'));
};

/** The app's manifest must keep or remove each permission that a library merges in. */
export const checkAndroidPermissions = () => {
  const listedPermissions = findPermissions(
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
  );
  const unlistedPermissions = Object.values(readLinkedLibraries())
    .flatMap(readLibraryManifests)
    .flatMap(findPermissions)
    .filter(permission => !listedPermissions.includes(permission));
  assert.deepEqual(unlistedPermissions, []);
};

export const checkVersions = () => {
  const { version } = JSON.parse(readProjectFile('package.json'));
  const versions = [
    ...readProjectFile('android/app/build.gradle').match(
      /(?<=versionName ")[^"]+/,
    ),
    ...readProjectFile('ios/Petalfall.xcodeproj/project.pbxproj').match(
      /(?<=MARKETING_VERSION = )[^;]+/g,
    ),
  ];
  assert.deepEqual([...new Set(versions)], [version]);
};
