// The browser preview's entry point: the same app, with stand-ins for the device.
import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { createBrowserDevice } from './device';
import { simulateFontScale } from './fontScale';

const startPreview = async () => {
  const fontScale = new URLSearchParams(location.search).get('fontScale');
  if (fontScale) {
    simulateFontScale(Number(fontScale));
  }
  document.fonts.add(new FontFace('Ionicons', `url(${iconFontUrl})`));
  AppRegistry.registerComponent('Petalfall', () => App);
  AppRegistry.runApplication('Petalfall', {
    rootTag: document.getElementById('root'),
    initialProps: {
      apiUrl: `${location.origin}/api`,
      device: await createBrowserDevice(import.meta.env.STORAGE_NAME),
    },
  });
};

startPreview();
