import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionCard from '../../../components/SectionCard';
import PassphraseForm from './PassphraseForm';

const UnlockScreen = () => {
  const { t } = useTranslation('editor');
  return (
    <Screen>
      <Header title={t('session.title')} subtitle={t('session.subtitle')} />
      <ScreenScrollView>
        <SectionCard icon="key-outline" title={t('session.heading')}>
          <AppText variant="value" color="textSecondary">
            {t('session.introduction')}
          </AppText>
          <PassphraseForm submitLabel={t('session.unlock')} />
        </SectionCard>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('session.privacy')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default UnlockScreen;
