import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';

/** The error boundary's fallback. */
const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusBar barStyle="default" />
      <ScreenScrollView>
        <EmptyState
          icon="bandage-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          actionLabel={t('crash.action')}
          onAction={() => resetErrorBoundary()}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default CrashScreen;
