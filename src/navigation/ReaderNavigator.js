import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AfterLaunch from '../components/AfterLaunch';
import LoadingScreen from '../components/LoadingScreen';
import CropPickerScreen from '../screens/reader/crops/CropPickerScreen';
import SprayFinderScreen from '../screens/reader/finder/SprayFinderScreen';
import MainScreen from '../screens/reader/main/MainScreen';
import PestDetailScreen from '../screens/reader/pest/PestDetailScreen';
import IngredientListingsScreen from '../screens/reader/search/IngredientListingsScreen';
import ProductListingsScreen from '../screens/reader/search/ProductListingsScreen';
import SearchScreen from '../screens/reader/search/SearchScreen';
import AboutScreen from '../screens/reader/settings/AboutScreen';
import GlossaryScreen from '../screens/reader/settings/GlossaryScreen';
import SettingsScreen from '../screens/reader/settings/SettingsScreen';
import SprayBlockScreen from '../screens/reader/sprayLog/SprayBlockScreen';
import SprayLogScreen from '../screens/reader/sprayLog/SprayLogScreen';
import SprayRecordFormScreen from '../screens/reader/sprayLog/SprayRecordFormScreen';
import ActiveIngredientsScreen from '../screens/reader/tables/ActiveIngredientsScreen';
import IngredientProductsScreen from '../screens/reader/tables/IngredientProductsScreen';
import TradeNamesScreen from '../screens/reader/tables/TradeNamesScreen';
import WhatChangedScreen from '../screens/reader/whatChanged/WhatChangedScreen';
import CatalogGuard from './CatalogGuard';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

// The picker can be tapped before the stored values that other screens show are read.
const renderAfterLaunch = ({ children }) => (
  <AfterLaunch fallback={<LoadingScreen />}>{children}</AfterLaunch>
);

const renderWithCatalogGuard = props =>
  renderAfterLaunch({ children: <CatalogGuard {...props} /> });

const ReaderNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="CropPicker" component={CropPickerScreen} />
    <Stack.Group screenLayout={renderWithCatalogGuard}>
      <Stack.Screen name="Main" component={MainScreen} />
      <Stack.Screen name="PestDetail" component={PestDetailScreen} />
      <Stack.Screen
        name="ActiveIngredients"
        component={ActiveIngredientsScreen}
      />
      <Stack.Screen
        name="IngredientProducts"
        component={IngredientProductsScreen}
      />
      <Stack.Screen name="TradeNames" component={TradeNamesScreen} />
      <Stack.Screen name="SprayFinder" component={SprayFinderScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="ProductListings" component={ProductListingsScreen} />
      <Stack.Screen
        name="IngredientListings"
        component={IngredientListingsScreen}
      />
    </Stack.Group>
    <Stack.Group screenLayout={renderAfterLaunch}>
      <Stack.Screen name="SprayLog" component={SprayLogScreen} />
      <Stack.Screen name="SprayBlock" component={SprayBlockScreen} />
      <Stack.Screen name="SprayRecordForm" component={SprayRecordFormScreen} />
      <Stack.Screen name="WhatChanged" component={WhatChangedScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Group>
  </Stack.Navigator>
);

export default ReaderNavigator;
