import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { formatDateTime } from '../../../i18n/format';
import { fetchVersions } from '../../../services/api/editor';
import { restoreVersion } from '../../../store/draft/replacing';
import { useDraftReplacement } from '../publish/useDraftReplacement';
import ServerListState from '../session/ServerListState';
import { useServerList } from '../session/useServerList';

const HistoryScreen = () => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const list = useServerList(fetchVersions);
  const { loadingId, replaceDraft } = useDraftReplacement();

  const renderVersion = ({ item, index }) => {
    const { version, publishedAt, releaseNotes } = item;
    return (
      <Card>
        <ListRow
          icon={index === 0 ? 'radio-outline' : 'time-outline'}
          title={t('history.version', { version })}
          subtitle={formatDateTime(publishedAt)}
          trailing={
            index === 0 && <Badge tone="success" label={t('history.current')} />
          }
        />
        <AppText
          variant="value"
          color={releaseNotes ? 'text' : 'textSecondary'}
        >
          {releaseNotes || t('history.noNote')}
        </AppText>
        {index > 0 && (
          <Button
            variant="tinted"
            isCompact
            icon="arrow-undo-outline"
            label={t('history.restore', { version })}
            isBusy={loadingId === version}
            disabled={loadingId !== null}
            onPress={() =>
              replaceDraft(version, options =>
                dispatch(restoreVersion(item, options)),
              )
            }
          />
        )}
      </Card>
    );
  };

  return (
    <Screen>
      <Header title={t('history.title')} subtitle={t('history.subtitle')} />
      <FlatList
        data={list.items}
        extraData={loadingId}
        keyExtractor={item => String(item.version)}
        renderItem={renderVersion}
        tabIndex={0}
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={
          <ServerListState
            list={list}
            icon="time-outline"
            emptyTitle={t('history.emptyTitle')}
            emptyMessage={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default HistoryScreen;
