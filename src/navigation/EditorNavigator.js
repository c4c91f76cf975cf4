import { createNativeStackNavigator } from '@react-navigation/native-stack';
import DialogHost from '../components/DialogHost';
import ToastHost from '../components/ToastHost';
import CropScreen from '../screens/editor/catalog/CropScreen';
import GroupsScreen from '../screens/editor/catalog/GroupsScreen';
import IngredientsScreen from '../screens/editor/catalog/IngredientsScreen';
import PestScreen from '../screens/editor/catalog/PestScreen';
import CropFormScreen from '../screens/editor/forms/CropFormScreen';
import GroupFormScreen from '../screens/editor/forms/GroupFormScreen';
import IngredientFormScreen from '../screens/editor/forms/IngredientFormScreen';
import PestFormScreen from '../screens/editor/forms/PestFormScreen';
import ProductFormScreen from '../screens/editor/forms/ProductFormScreen';
import HistoryScreen from '../screens/editor/history/HistoryScreen';
import EditorHomeScreen from '../screens/editor/home/EditorHomeScreen';
import DraftMediaProvider from '../screens/editor/media/DraftMediaProvider';
import PreviewScreen from '../screens/editor/preview/PreviewScreen';
import PublishScreen from '../screens/editor/publish/PublishScreen';
import ServerDraftsScreen from '../screens/editor/serverDrafts/ServerDraftsScreen';
import EditorSessionGate from '../screens/editor/session/EditorSessionGate';
import ExportScreen from '../screens/editor/spreadsheets/ExportScreen';
import ImportScreen from '../screens/editor/spreadsheets/ImportScreen';
import { ThemeProvider } from '../theme';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

const EditorStack = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="EditorHome" component={EditorHomeScreen} />
    <Stack.Screen name="EditorCrop" component={CropScreen} />
    <Stack.Screen name="EditorPest" component={PestScreen} />
    <Stack.Screen name="EditorIngredients" component={IngredientsScreen} />
    <Stack.Screen name="EditorGroups" component={GroupsScreen} />
    <Stack.Screen name="CropForm" component={CropFormScreen} />
    <Stack.Screen name="PestForm" component={PestFormScreen} />
    <Stack.Screen name="IngredientForm" component={IngredientFormScreen} />
    <Stack.Screen name="GroupForm" component={GroupFormScreen} />
    <Stack.Screen name="ProductForm" component={ProductFormScreen} />
    <Stack.Screen name="Preview" component={PreviewScreen} />
    <Stack.Screen name="Publish" component={PublishScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="ServerDrafts" component={ServerDraftsScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Navigator>
);

// The dialog and toast hosts repeat here to take the editor's palette.
const EditorNavigator = () => (
  <ThemeProvider name="editor">
    <DialogHost>
      <ToastHost>
        <EditorSessionGate>
          <DraftMediaProvider>
            <EditorStack />
          </DraftMediaProvider>
        </EditorSessionGate>
      </ToastHost>
    </DialogHost>
  </ThemeProvider>
);

export default EditorNavigator;
