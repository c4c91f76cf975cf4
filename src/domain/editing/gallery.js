import { MAX_GALLERY_IMAGES } from '../validation/limits';
import { pickFields, removeRows, saveFields } from './rowEdits';

const IMAGE_FIELDS = ['id', 'key', 'caption', 'credit'];

export const readGallery = (catalog, pestId) =>
  catalog.getPestImages(pestId).map(image => pickFields(image, IMAGE_FIELDS));

export const isGalleryFull = images => images.length >= MAX_GALLERY_IMAGES;

/** A merge with a colleague's photos can leave a gallery over its limit. */
export const validateGallery = images =>
  images.length > MAX_GALLERY_IMAGES
    ? { images: { code: 'tooManyImages', max: MAX_GALLERY_IMAGES } }
    : {};

/** Makes `images` the pest's gallery, in their order. */
export const saveGallery = (catalog, pestId, images, initialImages) => {
  const rows = catalog.getPestImages(pestId);
  const findImage = (list, id) => list.find(image => image.id === id);
  return [
    ...removeRows(
      'galleryImages',
      rows.filter(row => !findImage(images, row.id)),
    ),
    ...images.flatMap((image, index) =>
      saveFields(
        'galleryImages',
        {
          row: findImage(rows, image.id),
          newRow: { pestId },
          fields: [...IMAGE_FIELDS, 'position'],
        },
        {
          values: { ...image, position: index + 1 },
          initialValues: findImage(initialImages, image.id) ?? {},
        },
      ),
    ),
  ];
};
