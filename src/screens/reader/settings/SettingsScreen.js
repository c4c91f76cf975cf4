import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionCard from '../../../components/SectionCard';
import SegmentedControl from '../../../components/SegmentedControl';
import { LANGUAGES } from '../../../i18n';
import { languageChosen, selectLanguage } from '../../../store/preferences';
import ContentCard from './ContentCard';
import StorageCard from './StorageCard';

const LanguageCard = () => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const options = [null, ...LANGUAGES].map(value => ({
    value,
    label: t(`settings.language.${value ?? 'system'}`),
  }));
  return (
    <SectionCard icon="language-outline" title={t('settings.language.title')}>
      <SegmentedControl
        label={t('settings.language.title')}
        options={options}
        value={language}
        onChange={value => dispatch(languageChosen(value))}
      />
    </SectionCard>
  );
};

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('reader');
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenScrollView>
        <ContentCard />
        <LanguageCard />
        <Card style={styles.links}>
          <ListRow
            icon="help-circle-outline"
            title={t('glossary.title')}
            subtitle={t('glossary.subtitle')}
            onPress={() => navigation.navigate('Glossary')}
          />
          <Divider />
          <ListRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            subtitle={t('settings.about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
          <Divider />
          <ListRow
            icon="create-outline"
            title={t('settings.editor.title')}
            subtitle={t('settings.editor.subtitle')}
            onPress={() => navigation.navigate('Editor')}
          />
        </Card>
        <StorageCard />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ links: { gap: 6, paddingVertical: 10 } });

export default SettingsScreen;
