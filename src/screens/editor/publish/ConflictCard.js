import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import AudioClip from '../../../components/AudioClip';
import DetailLine from '../../../components/changes/DetailLine';
import {
  formatDetail,
  formatRemark,
  formatTitle,
  formatValues,
} from '../../../components/changes/formatDetail';
import MediaImage from '../../../components/MediaImage';
import SectionCard from '../../../components/SectionCard';
import { needsLabelCheck } from '../../../domain/diff/safety';
import { describeConflict } from '../../../domain/draft/describeConflict';
import { useToast } from '../../../hooks/useToast';
import {
  dropHeldEdit,
  keepHeldEdit,
  reopenConflict,
  selectDraftBundle,
} from '../../../store/draft';
import ConflictSide from './ConflictSide';

const IMAGE_FIELDS = ['imageKey', 'thumbKey', 'key'];
const MAX_LISTED_EDITS = 6;

const Sentence = ({ text }) => <DetailLine line={{ label: text }} />;

const Details = ({ details }) =>
  details.map(detail => (
    <DetailLine key={detail.field} line={formatDetail(detail)} />
  ));

/** `side` is "before" for the catalog's value and "after" for the editor's. */
const ClashValue = ({ detail, side }) => {
  const { label, [side]: text } = formatValues(detail);
  const value = detail[side];
  if (value && IMAGE_FIELDS.includes(detail.field)) {
    return (
      <MediaImage
        mediaKey={value}
        kind="crop"
        label={label}
        style={styles.image}
      />
    );
  }
  if (value && detail.field === 'audioKey') {
    return <AudioClip audioKey={value} />;
  }
  // A unit's equal values are shown too, since the choice is of the whole unit.
  if (isDeepEqual(detail.before, detail.after)) {
    return <Sentence text={`${label} ${text}`} />;
  }
  const remark = side === 'after' ? formatRemark(detail) : null;
  return (
    <DetailLine
      line={{ label, after: text, remark }}
      isFlagged={needsLabelCheck(detail)}
    />
  );
};

const ClashValues = ({ clashes, side }) =>
  clashes.map(detail => (
    <ClashValue key={detail.field} detail={detail} side={side} />
  ));

const HeldEdits = ({ heldEdits }) => {
  const { t } = useTranslation('editor');
  const hiddenCount = heldEdits.length - MAX_LISTED_EDITS;
  return (
    <>
      {heldEdits
        .slice(0, MAX_LISTED_EDITS)
        .map(({ table, title, isNew, details }, index) =>
          isNew ? (
            <Sentence
              key={index}
              text={t(`publish.conflict.added.${table}`, {
                title: formatTitle(title),
              })}
            />
          ) : (
            <Details key={index} details={details} />
          ),
        )}
      {hiddenCount > 0 && (
        <Sentence text={t('publish.conflict.more', { count: hiddenCount })} />
      )}
    </>
  );
};

const ConflictCard = ({ conflict }) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { type, title, clashes, heldEdits, otherDetails, blockingProducts } =
    describeConflict(conflict, useSelector(selectDraftBundle));
  const translate = key => t(`publish.conflict.${type}.${key}`);

  const dropEdit = () => {
    dispatch(dropHeldEdit(conflict));
    showToast({
      message: t('publish.conflict.dropped'),
      actionLabel: t('common:actions.undo'),
      onAction: () => dispatch(reopenConflict(conflict)),
    });
  };

  return (
    <SectionCard icon="git-compare-outline" title={formatTitle(title)}>
      <AppText variant="value" color="textSecondary">
        {translate('summary')}
      </AppText>
      <ConflictSide
        heading={translate('otherHeading')}
        actionLabel={translate('keepOther')}
        onChoose={dropEdit}
      >
        <ClashValues clashes={clashes} side="before" />
        <Details details={otherDetails} />
      </ConflictSide>
      <ConflictSide
        heading={translate('ownHeading')}
        actionLabel={translate('keepOwn')}
        isDisabled={blockingProducts.length > 0}
        onChoose={() => dispatch(keepHeldEdit(conflict))}
      >
        <ClashValues clashes={clashes} side="after" />
        <HeldEdits heldEdits={heldEdits} />
        {blockingProducts.length > 0 && (
          <Sentence
            text={t('publish.conflict.inUse', {
              names: blockingProducts.map(({ name }) => name).join(', '),
            })}
          />
        )}
      </ConflictSide>
    </SectionCard>
  );
};

const styles = StyleSheet.create({ image: { width: 96, height: 96 } });

export default memo(ConflictCard);
