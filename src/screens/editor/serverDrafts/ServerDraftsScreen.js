import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { useDialog } from '../../../hooks/useDialog';
import { useEditorRequest } from '../../../hooks/useEditorRequest';
import { formatDateTime } from '../../../i18n/format';
import { fetchServerDrafts } from '../../../services/api/serverDrafts';
import { selectHasUnpublishedWork } from '../../../store/draft';
import {
  openServerDraft,
  removeServerDraft,
} from '../../../store/draft/replacing';
import { useDraftReplacement } from '../publish/useDraftReplacement';
import { formatRequestError, isCanceled } from '../session/formatRequestError';
import ServerListState from '../session/ServerListState';
import { useServerList } from '../session/useServerList';
import SaveDraftCard from './SaveDraftCard';

const ServerDraftsScreen = () => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const runEditorRequest = useEditorRequest();
  const { confirm, showDialog } = useDialog();
  const hasWork = useSelector(selectHasUnpublishedWork);
  const list = useServerList(fetchServerDrafts);
  const { loadingId, replaceDraft } = useDraftReplacement();

  const openDraft = ({ id }) =>
    replaceDraft(id, options =>
      runEditorRequest(headers =>
        dispatch(openServerDraft(headers, id, options)),
      ),
    );

  const deleteDraft = async summary => {
    const isConfirmed = await confirm({
      title: t('drafts.delete.title', { name: summary.name }),
      message: t('drafts.delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await runEditorRequest(headers =>
        dispatch(removeServerDraft(headers, summary)),
      );
    } catch (error) {
      if (isCanceled(error)) {
        return;
      }
      showDialog({
        tone: 'danger',
        title: t('drafts.delete.failed'),
        message:
          error.status === 409
            ? t('drafts.delete.stale')
            : formatRequestError(error),
      });
    }
    list.reload();
  };

  const renderDraft = ({ item }) => (
    <Card>
      <ListRow
        icon="cloud-outline"
        title={item.name}
        subtitle={t('drafts.savedAt', { date: formatDateTime(item.savedAt) })}
        trailing={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('drafts.delete.label', { name: item.name })}
            onPress={() => deleteDraft(item)}
            style={styles.delete}
          />
        }
      />
      <Button
        variant="tinted"
        isCompact
        icon="cloud-download-outline"
        label={t('drafts.open')}
        aria-label={`${t('drafts.open')}: ${item.name}`}
        isBusy={loadingId === item.id}
        disabled={loadingId !== null}
        onPress={() => openDraft(item)}
      />
    </Card>
  );

  return (
    <Screen>
      <Header title={t('drafts.title')} subtitle={t('drafts.subtitle')} />
      <FlatList
        data={list.items}
        extraData={loadingId}
        renderItem={renderDraft}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          hasWork ? <SaveDraftCard onSaved={list.reload} /> : null
        }
        ListEmptyComponent={
          <ServerListState
            list={list}
            icon="cloud-outline"
            emptyTitle={t('drafts.emptyTitle')}
            emptyMessage={t('drafts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ delete: { marginRight: -8 } });

export default ServerDraftsScreen;
