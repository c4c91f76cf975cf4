import { getNextSortOrder, pickFields, saveFields } from './rowEdits';

const CROP_FIELDS = ['name', 'imageKey', 'sourceCitation'];

export const readCrop = (catalog, id) =>
  pickFields(catalog.getCrop(id), CROP_FIELDS);

/** `form` is `{ id, values, initialValues }`, with values shaped as `readCrop`'s. */
export const saveCrop = (catalog, form) =>
  saveFields(
    'crops',
    {
      row: catalog.getCrop(form.id),
      newRow: { id: form.id, sortOrder: getNextSortOrder(catalog.getCrops()) },
      fields: CROP_FIELDS,
    },
    form,
  );
