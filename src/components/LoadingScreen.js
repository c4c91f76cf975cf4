import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme';
import Header from './Header';
import Screen from './Screen';

/** Stands in for a screen whose stored data is still being read. */
const LoadingScreen = () => {
  const { t } = useTranslation();
  const { accent } = useColors();
  return (
    <Screen>
      <Header />
      <ActivityIndicator
        accessible
        accessibilityLabel={t('loading')}
        size="large"
        color={accent}
        style={styles.spinner}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ spinner: { flex: 1 } });

export default LoadingScreen;
