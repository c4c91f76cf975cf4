// Mocks of the libraries' native modules, so that the adapters' tests also run each
// library's own JavaScript. Import this file before the adapter.
import { NativeModules } from 'react-native';

const createDialogModule = () => ({ open: jest.fn(), dismiss: jest.fn() });

export const nativeModules = {
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNAsyncStorage: { getValues: jest.fn(), setValues: jest.fn() },
  RNCDatePicker: createDialogModule(),
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
  RNCNetInfo: {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    removeListeners: jest.fn(),
  },
  RNCTimePicker: createDialogModule(),
  RNDocumentPicker: { keepLocalCopy: jest.fn(), pick: jest.fn() },
  RNLocalize: { getLocales: jest.fn() },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  },
};

Object.assign(NativeModules, nativeModules);

afterEach(() => jest.clearAllMocks());
