import { createCatalog } from '../../../src/domain/catalog';
import { readCrop, saveCrop } from '../../../src/domain/editing/crops';
import { validateGallery } from '../../../src/domain/editing/gallery';
import { readPest, savePest } from '../../../src/domain/editing/pests';
import { createBundle } from '../../fixtures/bundle';
import { applyToCatalog, createForm, getNames } from './helpers';

const catalog = createCatalog(createBundle());
const createImage = name => ({
  id: name,
  key: `${name}.jpg`,
  caption: null,
  credit: null,
});
const editPest = (source, id, changedValues) =>
  savePest(source, createForm(id, readPest(source, id), changedValues));

test('a new crop goes last', () => {
  const edits = saveCrop(
    catalog,
    createForm('fig', readCrop(catalog, 'fig'), { name: 'Fig' }),
  );
  expect(getNames(applyToCatalog(catalog, edits).getCrops())).toEqual([
    'Peach',
    'Apple',
    'Fig',
  ]);
});

test('a new pest gets its content row and goes last', () => {
  const edits = editPest(catalog, 'borer', {
    cropId: 'peach',
    kind: 'insect',
    name: 'Borer',
    overview: 'Bores.',
  });
  const edited = applyToCatalog(catalog, edits);
  expect(getNames(edited.getPestsOfKind('peach', 'insect'))).toEqual([
    'Plum curculio',
    'Borer',
  ]);
  expect(edited.getPestContent('borer').overview).toBe('Bores.');
});

test('an untouched form gives no edit', () => {
  expect(editPest(catalog, 'brown-rot', {})).toEqual([]);
});

test('an edit keeps unknown fields and adds no other field', () => {
  const pest = { ...catalog.getPest('curculio'), season: 'spring' };
  const source = createCatalog(createBundle({ pests: [pest] }));
  expect(editPest(source, 'curculio', { name: 'Curculio' })).toEqual([
    { table: 'pests', key: 'curculio', row: { ...pest, name: 'Curculio' } },
  ]);
});

describe('gallery', () => {
  const [firstImage] = readPest(catalog, 'brown-rot').images;
  const withImages = applyToCatalog(
    catalog,
    editPest(catalog, 'brown-rot', {
      images: [createImage('a'), firstImage, createImage('b')],
      thumbKey: 'a.jpg',
    }),
  );

  test('positions follow the order of the images', () => {
    expect(withImages.getPestImages('brown-rot')).toMatchObject([
      { id: 'a', position: 1 },
      { id: 'brown-rot-1', position: 2, caption: 'Spores on fruit' },
      { id: 'b', position: 3 },
    ]);
  });

  test('removing the thumbnail image closes the gap and clears the thumbnail', () => {
    const edited = applyToCatalog(
      withImages,
      editPest(withImages, 'brown-rot', {
        images: [firstImage, createImage('b')],
      }),
    );
    expect(
      edited.getPestImages('brown-rot').map(image => image.position),
    ).toEqual([1, 2]);
    expect(edited.getPest('brown-rot').thumbKey).toBeNull();
  });

  test('a thumbnail that is not in the gallery is kept', () => {
    const source = applyToCatalog(
      catalog,
      editPest(catalog, 'brown-rot', { thumbKey: 'tile.jpg' }),
    );
    const edited = applyToCatalog(
      source,
      editPest(source, 'brown-rot', { images: [] }),
    );
    expect(edited.getPest('brown-rot').thumbKey).toBe('tile.jpg');
  });

  test('a seventh image is refused', () => {
    expect(validateGallery([...'abcdef'].map(createImage))).toEqual({});
    expect(validateGallery([...'abcdefg'].map(createImage))).toEqual({
      images: { code: 'tooManyImages', max: 6 },
    });
  });
});
