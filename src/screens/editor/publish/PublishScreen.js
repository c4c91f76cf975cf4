import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectPublishedBundle } from '../../../store/bundle';
import { selectHasUnpublishedWork } from '../../../store/draft';
import DraftReview from './DraftReview';
import { useDraftUndo } from './useDraftUndo';
import { usePublish } from './usePublish';

const Outcome = ({ version, onDone }) => {
  const { t } = useTranslation('editor');
  const name = version ? 'success' : 'empty';
  useAnnouncement(version && t('publish.success.title', { version }));
  return (
    <ScreenScrollView>
      <View aria-live="polite" style={styles.outcome}>
        {' '}
        <EmptyState
          icon={version ? 'checkmark-circle-outline' : 'documents-outline'}
          tone={version ? 'success' : 'info'}
          title={t(`publish.${name}.title`, { version })}
          message={t(`publish.${name}.message`)}
          actionLabel={t(`publish.${name}.action`)}
          onAction={onDone}
        />
      </View>
    </ScreenScrollView>
  );
};

const PublishScreen = ({ navigation }) => {
  const { t } = useTranslation('editor');
  const { version } = useSelector(selectPublishedBundle);
  const hasWork = useSelector(selectHasUnpublishedWork);
  const request = usePublish();
  const undo = useDraftUndo();
  const { progress, publishedVersion } = request;
  const isReviewing = !publishedVersion && (hasWork || progress !== null);
  const readerVersion = publishedVersion ?? version;
  return (
    <Screen>
      <Header
        title={t('publish.title')}
        subtitle={
          readerVersion > 0
            ? t('publish.readersHave', { version: readerVersion })
            : t('publish.nothingPublished')
        }
        actions={
          isReviewing && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t('publish.discard.action')}
              disabled={progress !== null}
              onPress={undo.discard}
            />
          )
        }
      />
      {isReviewing ? (
        <DraftReview request={request} undo={undo} />
      ) : (
        <Outcome
          version={publishedVersion}
          onDone={() => navigation.popTo('EditorHome')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ outcome: { flexGrow: 1 } });

export default PublishScreen;
