import { act, screen, waitFor } from '@testing-library/react-native';
import { createTaxonomyClient } from '../../../src/services/TaxonomyClient';
import { createFakeTaxonomyClient } from '../../fakes/taxonomyClient';
import {
  expectText,
  openPeachDisease,
  renderEditor,
  saveForm,
  typeText,
} from '../../support/editorApp';
import { press } from '../../support/renderApp';

jest.mock('../../../src/services/TaxonomyClient');

let taxonomyClient, expectStoredDraft;

beforeEach(async () => {
  taxonomyClient = createFakeTaxonomyClient();
  createTaxonomyClient.mockReturnValue(taxonomyClient);
  ({ expectStoredDraft } = await renderEditor());
  await openPeachDisease('Peach scab');
  await press(/^Edit pest/);
});

const typeName = async name => {
  await typeText('Scientific name', name);
  await screen.findByDisplayValue(name);
};

const checkName = async name => {
  await typeName(name);
  await press('Check');
};

const expectSavedPest = async fields => {
  await saveForm();
  await expectStoredDraft(catalog => {
    const { scientificName, taxonKey = null } = catalog.getPest('peach-scab');
    expect({ scientificName, taxonKey }).toEqual(fields);
  });
};

test('a suggested name is checked and saved with its key', async () => {
  await checkName('Popilia japonica');
  await press('Use it');
  await expectText('Name recognized');
  await expectSavedPest({
    scientificName: 'Popillia japonica',
    taxonKey: 4425774,
  });
});

test('changing the name clears the key', async () => {
  await checkName('Popillia japonica');
  await expectText('Name recognized');
  await typeName('Popillia');
  await expectSavedPest({ scientificName: 'Popillia', taxonKey: null });
});

test('a late answer does not apply to a name typed since', async () => {
  let answer;
  taxonomyClient.matchName.mockReturnValue(
    new Promise(resolve => (answer = resolve)),
  );
  await checkName('Popillia japonica');
  await waitFor(() => expect(taxonomyClient.matchName).toHaveBeenCalled());
  await typeName('Venturia');
  await act(async () => answer({ matched: true, taxonKey: 4425774 }));
  await expectSavedPest({ scientificName: 'Venturia', taxonKey: null });
});

test('an unavailable check blocks nothing', async () => {
  taxonomyClient.matchName.mockRejectedValue(new Error('timeout'));
  await checkName('Venturia');
  await expectText('Check unavailable');
  await expectSavedPest({ scientificName: 'Venturia', taxonKey: null });
});
