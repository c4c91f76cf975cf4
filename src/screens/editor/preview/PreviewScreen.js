import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Bar from '../../../components/Bar';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Icon from '../../../components/Icon';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import Touchable from '../../../components/Touchable';
import { PreviewCatalogContext } from '../../../hooks/useCatalog';
import ReaderNavigator from '../../../navigation/ReaderNavigator';
import { selectDraftCatalog } from '../../../store/draft';
import {
  GAP,
  GUTTER,
  RADII,
  TOUCH_TARGET,
  ThemeProvider,
  createStylesHook,
} from '../../../theme';
import AboveBottomBar from '../catalog/AboveBottomBar';

const PreviewBar = ({ onExit }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingBottom: Math.max(insets.bottom, 8),
    paddingHorizontal: GUTTER + Math.max(insets.left, insets.right),
  };
  return (
    <Bar style={[styles.bar, padding]}>
      <Icon name="eye-outline" size={22} color="onPrimary" />
      <View style={styles.flexible}>
        <AppText variant="label" color="onPrimary">
          {t('home.previewBar.title')}
        </AppText>
        <AppText variant="detail" color="onPrimaryMuted">
          {t('home.notPublished')}
        </AppText>
      </View>
      <Touchable onPress={onExit} style={styles.exitButton}>
        <AppText variant="label" color="onPrimary">
          {t('home.previewBar.exit')}
        </AppText>
      </Touchable>
    </Bar>
  );
};

/** The reader's screens on the draft's catalog. */
const PreviewScreen = ({ navigation }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const catalog = useSelector(selectDraftCatalog);

  if (catalog.getCrops().length === 0) {
    return (
      <Screen>
        <Header title={t('home.preview')} />
        <ScreenScrollView>
          <EmptyState
            icon="eye-outline"
            title={t('lists.crops.empty')}
            message={t('lists.crops.emptyMessage')}
            actionLabel={t('lists.crops.add')}
            onAction={() => navigation.replace('CropForm')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <View style={styles.flexible}>
      <AboveBottomBar>
        <ThemeProvider name="reader">
          <PreviewCatalogContext value={catalog}>
            <ReaderNavigator />
          </PreviewCatalogContext>
        </ThemeProvider>
      </AboveBottomBar>
      <PreviewBar onExit={() => navigation.popTo('EditorHome')} />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  flexible: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingTop: 8,
    backgroundColor: colors.primary,
  },
  exitButton: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryRaised,
  },
}));

export default PreviewScreen;
