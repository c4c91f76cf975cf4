import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import CardSectionList from '../../../components/CardSectionList';
import Notice from '../../../components/Notice';
import {
  selectChangeGroups,
  selectDraft,
  selectPublishBlockers,
} from '../../../store/draft';
import { GAP } from '../../../theme';
import BlockerRow from './BlockerRow';
import ChangeRow from './ChangeRow';
import ConflictCard from './ConflictCard';
import PublishBar from './PublishBar';
import ReleaseNotesField from './ReleaseNotesField';
import VersionCard from './VersionCard';

const renderConflict = conflict => (
  <View style={styles.conflict}>
    <ConflictCard conflict={conflict} />
  </View>
);

const renderBlocker = (blocker, isLast) => (
  <BlockerRow blocker={blocker} isLast={isLast} />
);

/** The draft's conflicts, blockers and changes, above the Publish button. */
const DraftReview = ({ request, undo }) => {
  const { t } = useTranslation('editor');
  const { conflicts, imports } = useSelector(selectDraft);
  const changes = useSelector(selectChangeGroups);
  const ownBlockers = useSelector(selectPublishBlockers);
  const notesRef = useRef(null);
  const listRef = useRef(null);
  const blockers = [...ownBlockers, ...request.refusals];
  const lastImport = imports[imports.length - 1];
  const isBusy = request.progress !== null;
  const needsAttention = request.isRebased || request.refusals.length > 0;

  useEffect(() => {
    if (needsAttention) {
      listRef.current?.getScrollResponder()?.scrollTo({ y: 0 });
    }
  }, [needsAttention]);

  const sections = [
    {
      key: 'conflicts',
      title: t('publish.conflictCount', { count: conflicts.length }),
      data: conflicts,
      renderRow: renderConflict,
      keyExtractor: ({ table, key }, index) => `${table}/${key}/${index}`,
      isPlain: true,
    },
    {
      key: 'blockers',
      title: t('publish.blockerCount', { count: blockers.length }),
      data: blockers,
      renderRow: renderBlocker,
    },
    {
      key: 'changes',
      title: t('publish.changeCount', { count: changes.length }),
      data: changes,
      renderRow: (change, isLast) => (
        <ChangeRow
          change={change}
          isLast={isLast}
          isDisabled={isBusy}
          onUndo={undo.undoChange}
        />
      ),
    },
  ];

  // The note is above the changes, because an import can bring thousands of them.
  const header = (
    <View style={styles.header}>
      <VersionCard version={request.nextVersion} changes={changes} />
      {conflicts.length === 0 && (
        <ReleaseNotesField ref={notesRef} readOnly={isBusy} />
      )}
      {lastImport && !isBusy && (
        <Notice
          icon="document-text-outline"
          message={t('publish.imported', { name: lastImport.name })}
          actionLabel={t('publish.undoImport.action')}
          onAction={() => undo.undoImport(lastImport.name)}
        />
      )}
    </View>
  );

  return (
    <>
      <CardSectionList
        ref={listRef}
        sections={sections}
        ListHeaderComponent={header}
      />
      <PublishBar
        request={request}
        problemCount={conflicts.length + ownBlockers.length}
        onPublish={() => {
          notesRef.current?.saveText();
          request.publish();
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: GAP },
  conflict: { marginTop: GAP },
});

export default DraftReview;
