import { TABLE_NAMES } from '../domain/bundleTables';
import { fetchBundleText } from './api/bundles';

let hashCount = 0;

// SHA-256 in JavaScript blocks Hermes for seconds, so the native hash reads a file.
const hashText = async (fileSystem, text) => {
  hashCount += 1;
  const filePath = `${fileSystem.cacheDirectory}/bundle-${hashCount}.json`;
  try {
    await fileSystem.writeText(filePath, text);
    return await fileSystem.hashFile(filePath);
  } finally {
    await fileSystem.deleteFile(filePath);
  }
};

/** Downloads the bundle that `manifest` names, verifies it and returns it parsed. */
export const downloadBundle = async (services, manifest, options) => {
  const text = await fetchBundleText(services, manifest, options);
  const checksum = await hashText(services.device.fileSystem, text);
  if (checksum !== manifest.checksum) {
    throw new Error(
      `Bundle checksum ${checksum} differs from the manifest's ${manifest.checksum}`,
    );
  }
  const bundle = JSON.parse(text);
  const missingTable = TABLE_NAMES.find(table => !Array.isArray(bundle[table]));
  if (missingTable) {
    throw new Error(`Bundle ${manifest.version} has no table ${missingTable}`);
  }
  // A frozen root stops Immer from walking every row.
  return Object.freeze(bundle);
};
