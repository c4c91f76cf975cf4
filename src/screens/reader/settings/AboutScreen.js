import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionCard from '../../../components/SectionCard';
import { useCatalog } from '../../../hooks/useCatalog';
import { groupBy } from '../../../utils/collections';

const AboutScreen = () => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const cropsByCitation = groupBy(
    catalog.getCrops().filter(crop => crop.sourceCitation),
    crop => crop.sourceCitation,
  );
  const credits = new Set(
    catalog.bundle.galleryImages.map(image => image.credit).filter(Boolean),
  );
  return (
    <Screen>
      <Header
        title={t('settings.about.title')}
        subtitle={t('settings.about.version', { version })}
      />
      <ScreenScrollView>
        <Notice
          tone="warning"
          title={t('common:labelNotice')}
          message={t('settings.about.label')}
        />
        <SectionCard icon="flower-outline" title={t('common:appName')}>
          <AppText>{t('settings.about.description')}</AppText>
        </SectionCard>
        {cropsByCitation.size > 0 && (
          <SectionCard
            icon="library-outline"
            title={t('settings.about.sources')}
          >
            {[...cropsByCitation].map(([citation, crops]) => (
              <ListRow
                key={citation}
                title={crops.map(crop => crop.name).join(', ')}
                subtitle={citation}
              />
            ))}
          </SectionCard>
        )}
        <SectionCard icon="heart-outline" title={t('settings.about.credits')}>
          {[...credits].map(credit => (
            <AppText key={credit} variant="value">
              {credit}
            </AppText>
          ))}
          <AppText variant="value" color="textSecondary">
            {t('settings.about.software')}
          </AppText>
        </SectionCard>
      </ScreenScrollView>
    </Screen>
  );
};

export default AboutScreen;
