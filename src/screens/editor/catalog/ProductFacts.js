import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import { getPhi, getRei, isIntervalCertain } from '../../../domain/intervals';
import { formatInterval } from '../../../i18n/format';

/** The directions that tell two rows of one name apart. */
const ProductFacts = ({ product }) => {
  const { t } = useTranslation('editor');

  const renderInterval = (textKey, interval) => (
    <Badge
      tone={isIntervalCertain(interval) ? 'info' : 'warning'}
      label={t(textKey, { interval: formatInterval(interval) })}
    />
  );

  return (
    <>
      {product.rateText ? (
        <Badge label={product.rateText} />
      ) : (
        <Badge tone="warning" label={t('lists.noRate')} />
      )}
      {renderInterval('lists.phi', getPhi(product))}
      {renderInterval('lists.rei', getRei(product))}
      {product.organic && (
        <Badge tone="success" icon="leaf" label={t('fields.organic')} />
      )}
    </>
  );
};

export default ProductFacts;
