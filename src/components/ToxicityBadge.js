import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getToxicity } from '../domain/toxicity';
import Badge from './Badge';

const TONES_BY_TOXICITY = {
  low: 'success',
  moderate: 'warning',
  high: 'danger',
  unknown: 'neutral',
};

const ToxicityBadge = ({ toxicity }) => {
  const { t } = useTranslation();
  const level = getToxicity(toxicity);
  return (
    <Badge
      label={t(`toxicity.${level}`)}
      tone={TONES_BY_TOXICITY[level]}
      style={styles.badge}
    />
  );
};

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });

export default ToxicityBadge;
