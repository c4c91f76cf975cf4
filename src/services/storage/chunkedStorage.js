// Android stores a row above about 2 MB but cannot read it back. A UTF-16 code
// unit takes at most 3 bytes in UTF-8.
const CHUNK_LENGTH = 400_000;

const isHighSurrogate = codeUnit => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

const splitText = text => {
  const chunks = [];
  for (let start = 0; start < text.length; ) {
    let end = start + CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) {
      end += 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

const getChunkKeys = (key, chunkCount) =>
  Array.from({ length: chunkCount }, (_, index) => `${key}:${index}`);

/**
 * Stores text of any length. The row `key` holds the chunk count and the rows
 * `key:N` the chunks. One `setMany` transaction replaces them all.
 */
export const createChunkedStorage = deviceStorage => {
  const storedChunkCounts = new Map();

  const readText = async key => {
    // Most values have one chunk, which then arrives with the header.
    const rows = await deviceStorage.getMany([key, ...getChunkKeys(key, 1)]);
    if ((rows[key] ?? null) === null) {
      return null;
    }
    const { chunkCount } = JSON.parse(rows[key]);
    storedChunkCounts.set(key, chunkCount);
    const chunkKeys = getChunkKeys(key, chunkCount);
    if (chunkCount > 1) {
      Object.assign(rows, await deviceStorage.getMany(chunkKeys.slice(1)));
    }
    const missingKey = chunkKeys.find(chunkKey => !rows[chunkKey]);
    if (missingKey) {
      throw new Error(`Stored chunk ${missingKey} is missing`);
    }
    return chunkKeys.map(chunkKey => rows[chunkKey]).join('');
  };

  const writeText = async (key, text) => {
    const chunks = splitText(text);
    const rows = { [key]: JSON.stringify({ chunkCount: chunks.length }) };
    // Chunks left over from a longer value are emptied in the same transaction.
    const rowCount = Math.max(chunks.length, storedChunkCounts.get(key) ?? 0);
    getChunkKeys(key, rowCount).forEach((chunkKey, index) => {
      rows[chunkKey] = chunks[index] ?? '';
    });
    await deviceStorage.setMany(rows);
    storedChunkCounts.set(key, chunks.length);
  };

  return { readText, writeText };
};
