import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import WrapRow from '../../../components/WrapRow';
import { countByAction } from '../../../domain/diff/changeGroups';

const ACTION_TONES = { added: 'success', changed: 'info', removed: 'danger' };

const ChangeCounts = ({ changes, style }) => {
  const { t } = useTranslation('editor');
  const checkCount = changes.filter(change => change.needsLabelCheck).length;
  return (
    <WrapRow style={style}>
      {Object.entries(countByAction(changes))
        .filter(([, count]) => count > 0)
        .map(([action, count]) => (
          <Badge
            key={action}
            tone={ACTION_TONES[action]}
            label={t(`changes.totals.${action}`, { count })}
          />
        ))}
      {checkCount > 0 && (
        <Badge
          tone="warning"
          icon="warning"
          label={t('changes.totals.toCheck', { count: checkCount })}
        />
      )}
    </WrapRow>
  );
};

export default ChangeCounts;
