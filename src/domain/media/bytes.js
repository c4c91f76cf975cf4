/** Reads a big-endian unsigned integer. Past the end of `bytes` it gives NaN. */
export const readInteger = (bytes, offset, byteCount) => {
  let value = 0;
  for (let index = offset; index < offset + byteCount; index += 1) {
    value = value * 256 + bytes[index];
  }
  return value;
};

export const readAscii = (bytes, offset, length) =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));
