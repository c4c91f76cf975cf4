import isEqual from 'fast-deep-equal';
import { readGallery, saveGallery } from './gallery';
import { getNextSortOrder, pickFields, saveFields } from './rowEdits';

export const PEST_TEXT_FIELDS = [
  'overview',
  'about',
  'chemicalControl',
  'resistance',
  'biologicalControl',
  'culturalControl',
];

const PEST_FIELDS = [
  'cropId',
  'kind',
  'name',
  'scientificName',
  'taxonKey',
  'thumbKey',
];
const CONTENT_FIELDS = [
  ...PEST_TEXT_FIELDS,
  'audioKey',
  'audioSeconds',
  'expertRole',
];

export const readPest = (catalog, id) => ({
  ...pickFields(catalog.getPest(id), PEST_FIELDS),
  ...pickFields(catalog.getPestContent(id), CONTENT_FIELDS),
  images: readGallery(catalog, id),
});

const hasImageKey = (images, key) => images.some(image => image.key === key);

// A thumbnail that was a gallery image goes when that image does.
const getThumbKey = ({ values, initialValues }) =>
  hasImageKey(initialValues.images, values.thumbKey) &&
  !hasImageKey(values.images, values.thumbKey)
    ? null
    : values.thumbKey;

/** `form` is `{ id, values, initialValues }`, with values shaped as `readPest`'s. */
export const savePest = (catalog, form) => {
  const { id, values, initialValues } = form;
  const pest = catalog.getPest(id);
  const sortOrder = getNextSortOrder(catalog.getCropPests(values.cropId));
  const isGalleryUnchanged =
    pest && isEqual(values.images, initialValues.images);
  return [
    ...saveFields(
      'pests',
      { row: pest, newRow: { id, sortOrder }, fields: PEST_FIELDS },
      { initialValues, values: { ...values, thumbKey: getThumbKey(form) } },
    ),
    ...saveFields(
      'pestContents',
      {
        row: catalog.getPestContent(id),
        newRow: { pestId: id },
        fields: CONTENT_FIELDS,
      },
      form,
    ),
    ...(isGalleryUnchanged
      ? []
      : saveGallery(catalog, id, values.images, initialValues.images)),
  ];
};
