import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AfterLaunch from '../components/AfterLaunch';
import DialogHost from '../components/DialogHost';
import SaveFailureBanner from '../components/SaveFailureBanner';
import ToastHost from '../components/ToastHost';
import { useAppLanguage } from '../hooks/useAppLanguage';
import { useAutomaticSync } from '../hooks/useAutomaticSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useColors } from '../theme';
import EditorNavigator from './EditorNavigator';
import ReaderNavigator from './ReaderNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

// Components of their own, so that these hooks do not render the navigators again.
const LanguageTask = () => {
  useAppLanguage();
  return null;
};

const SyncTasks = () => {
  useAutomaticSync();
  useLiveUpdates();
  return null;
};

const AppRoot = () => {
  const { background } = useColors();
  const screenOptions = useStackOptions();
  return (
    <DialogHost>
      <ToastHost>
        <LanguageTask />
        <AfterLaunch>
          <SyncTasks />
        </AfterLaunch>
        <NavigationContainer
          documentTitle={{ enabled: false }}
          theme={{
            ...DefaultTheme,
            colors: { ...DefaultTheme.colors, background },
          }}
        >
          <Stack.Navigator screenOptions={screenOptions}>
            <Stack.Screen name="Reader" component={ReaderNavigator} />
            <Stack.Screen name="Editor" component={EditorNavigator} />
          </Stack.Navigator>
        </NavigationContainer>
        <SaveFailureBanner />
      </ToastHost>
    </DialogHost>
  );
};

export default AppRoot;
