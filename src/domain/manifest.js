/**
 * Tells whether `candidate` replaces `current`: it has a higher version, or
 * other content published later, as on a server restored from a backup.
 */
export const isManifestNewer = (candidate, current) =>
  !current ||
  candidate.version > current.version ||
  (candidate.checksum !== current.checksum &&
    Date.parse(candidate.publishedAt) > Date.parse(current.publishedAt));
