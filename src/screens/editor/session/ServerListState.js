import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import { formatRequestError, isCanceled } from './formatRequestError';

/** The loading, failed or empty state of a `useServerList` result. */
const ServerListState = ({ list, icon, emptyTitle, emptyMessage }) => {
  const { t } = useTranslation('editor');
  const { items, error, reload } = list;
  if (error && isCanceled(error)) {
    return (
      <EmptyState
        icon="key-outline"
        title={t('session.needed')}
        message={t('session.askAgain')}
        actionLabel={t('session.heading')}
        onAction={reload}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('session.loadFailed')}
        message={formatRequestError(error)}
        actionLabel={t('common:actions.retry')}
        onAction={reload}
      />
    );
  }
  return items ? (
    <EmptyState icon={icon} title={emptyTitle} message={emptyMessage} />
  ) : (
    <EmptyState icon={icon} title={t('common:loading')} isBusy />
  );
};

export default ServerListState;
