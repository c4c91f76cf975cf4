import EmptyState from '../../../components/EmptyState';
import { useSprayLogText } from './useSprayLogText';

const NoSprays = () => {
  const t = useSprayLogText();
  return (
    <EmptyState
      icon="clipboard-outline"
      title={t('noSprays')}
      message={t('emptyMessage')}
    />
  );
};

export default NoSprays;
