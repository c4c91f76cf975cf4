import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { selectDraftBundle } from '../../../store/draft';
import { editorLocked } from '../../../store/editorSession';
import { GAP } from '../../../theme';

const MenuSection = ({ title, children }) => (
  <View style={styles.section}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    <Card style={styles.card}>{children}</Card>
  </View>
);

const HomeMenu = () => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { activeIngredients, modeGroups } = useSelector(selectDraftBundle);

  const lockEditor = () => {
    navigation.goBack();
    dispatch(editorLocked());
  };

  const renderLink = (routeName, icon, textKey, count) => (
    <ListRow
      icon={icon}
      title={t(`home.${textKey}`)}
      subtitle={t(`home.hints.${textKey}`, { count })}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <>
      <MenuSection title={t('home.shared')}>
        {renderLink(
          'EditorIngredients',
          'flask-outline',
          'ingredients',
          activeIngredients.length,
        )}
        {renderLink(
          'EditorGroups',
          'color-palette-outline',
          'groups',
          modeGroups.length,
        )}
      </MenuSection>
      <MenuSection title={t('home.tools')}>
        {renderLink('Preview', 'eye-outline', 'preview')}
        {renderLink('Import', 'download-outline', 'import')}
        {renderLink('Export', 'share-outline', 'export')}
        {renderLink('History', 'time-outline', 'history')}
        {renderLink('ServerDrafts', 'cloud-outline', 'serverDrafts')}
        <ListRow
          icon="lock-closed-outline"
          title={t('session.lock')}
          subtitle={t('home.hints.lock')}
          trailing={null}
          onPress={lockEditor}
        />
      </MenuSection>
    </>
  );
};

const styles = StyleSheet.create({
  section: { gap: GAP, marginTop: 24 },
  card: { gap: 8, paddingVertical: 10 },
});

export default HomeMenu;
