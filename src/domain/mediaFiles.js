import { uniqueBy } from '../utils/collections';

export const IMAGE_SIZES = ['thumbnail', 'display'];
export const AUDIO_SIZE = 'original';

export const getMediaFileName = ({ key, size }) => `${size}-${key}`;

/** Returns `{ key, size }` for every file that the crop's screens can show. */
export const getCropMediaFiles = (catalog, cropId) => {
  const pests = catalog.findRows('pests', 'cropId', cropId);
  const imageKeys = [
    catalog.getCrop(cropId)?.imageKey,
    ...pests.flatMap(pest => [
      pest.thumbKey,
      ...catalog.getPestImages(pest.id).map(image => image.key),
    ]),
  ];
  const audioKeys = pests.map(
    pest => catalog.getPestContent(pest.id)?.audioKey,
  );
  const files = [
    ...IMAGE_SIZES.flatMap(size => imageKeys.map(key => ({ key, size }))),
    ...audioKeys.map(key => ({ key, size: AUDIO_SIZE })),
  ];
  return uniqueBy(
    files.filter(file => file.key),
    getMediaFileName,
  );
};
