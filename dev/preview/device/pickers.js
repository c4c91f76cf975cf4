const MAX_IMAGE_SIDE = 2560;

const ACCEPTED_TYPES = {
  audio: 'audio/*',
  spreadsheet: '.csv,.xlsx',
  json: '.json',
};

const chooseFiles = (accept, multiple) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });

/** Scales a large photo down to a JPEG, as the phone's picker does. */
const convertImage = async file => {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const scale =
    bitmap && MAX_IMAGE_SIDE / Math.max(bitmap.width, bitmap.height);
  if (!bitmap || scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
};

/** Returns pickers that put the chosen files in the file system's `blobs`. */
export const createPickers = blobs => {
  const storeFile = async (fileName, blob) => {
    const filePath = `/cache/picked-${crypto.randomUUID()}`;
    // A copy stays readable after the chosen file changes on disk.
    blobs.set(filePath, new Blob([await blob.arrayBuffer()]));
    return { filePath, fileName };
  };

  return {
    pickImages: async ({ maxCount }) => {
      const files = await chooseFiles('image/*', maxCount > 1);
      return Promise.all(
        files
          .slice(0, maxCount)
          .map(async file => storeFile(file.name, await convertImage(file))),
      );
    },
    pickDocument: async ({ kind }) => {
      const [file] = await chooseFiles(ACCEPTED_TYPES[kind], false);
      return file ? storeFile(file.name, file) : null;
    },
  };
};
