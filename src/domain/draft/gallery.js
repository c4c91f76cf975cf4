import { createCatalog } from '../catalog';
import { applyChanges } from '../diff/rowChanges';
import { MAX_GALLERY_IMAGES } from '../validation/limits';

const hasInvalidPositions = images =>
  new Set(images.map(image => image.position)).size < images.length ||
  images.some(image => image.position > MAX_GALLERY_IMAGES);

/**
 * Returns edits that renumber the galleries that `changes` touch, where two
 * editors have used one position. No image is dropped: a seventh blocks Publish.
 */
export const getRenumberingEdits = (published, changes) => {
  const imageChanges = changes.filter(({ table }) => table === 'galleryImages');
  const bundle = applyChanges(published, imageChanges);
  const pestIds = new Set(
    imageChanges.map(change => (change.after ?? change.before).pestId),
  );
  return [...pestIds]
    .map(createCatalog(bundle).getPestImages)
    .filter(hasInvalidPositions)
    .flatMap(images =>
      images.map((image, index) => ({
        table: 'galleryImages',
        key: image.id,
        row: { ...image, position: index + 1 },
      })),
    );
};
