import { createFakeDevice } from '../fakes/device';
import '../fakes/nativeBlobUtil';
import '../fakes/nativeModules';
import { device } from '../../src/device';

const getSortedKeys = object => Object.keys(object).sort();

test('the phone has every adapter that the other tests fake', () => {
  expect(getSortedKeys(device)).toEqual(
    getSortedKeys(createFakeDevice()).filter(key => key !== 'blobs'),
  );
});

test("the phone's file system has the members of the preview's", () => {
  expect(getSortedKeys(device.fileSystem)).toEqual(
    getSortedKeys(createFakeDevice().fileSystem),
  );
});
