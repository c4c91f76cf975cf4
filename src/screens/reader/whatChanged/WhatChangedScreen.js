import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import CardSectionList from '../../../components/CardSectionList';
import CardSegment from '../../../components/CardSegment';
import ChangeDescription from '../../../components/changes/ChangeDescription';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionCard from '../../../components/SectionCard';
import WrapRow from '../../../components/WrapRow';
import {
  selectWhatChanged,
  whatChangedDismissed,
} from '../../../store/whatChanged';
import { GAP, createStylesHook } from '../../../theme';

const Notes = ({ notes }) => {
  const { t } = useTranslation('reader');
  return (
    <SectionCard icon="chatbox-ellipses-outline" title={t('whatChanged.note')}>
      {notes.map(({ id, version, text }) => (
        <View key={id}>
          {notes.length > 1 && (
            <AppText variant="detail" color="textSecondary">
              {t('whatChanged.version', { version })}
            </AppText>
          )}
          <AppText>{text}</AppText>
        </View>
      ))}
    </SectionCard>
  );
};

const ChangeList = ({ summary: { sections, notes } }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const [chosenCropId, setChosenCropId] = useState(null);
  const cropSections = sections.filter(({ cropId }) => cropId !== null);
  const isFiltered = cropSections.some(({ cropId }) => cropId === chosenCropId);
  const visibleSections = sections.filter(
    ({ cropId }) => !isFiltered || [chosenCropId, null].includes(cropId),
  );

  const header = (
    <View style={styles.header}>
      {notes.length > 0 && <Notes notes={notes} />}
      {cropSections.length > 1 && (
        <WrapRow>
          {cropSections.map(({ cropId, cropName }) => (
            <Chip
              key={cropId}
              label={cropName}
              isSelected={cropId === chosenCropId}
              onPress={() =>
                setChosenCropId(cropId === chosenCropId ? null : cropId)
              }
            />
          ))}
        </WrapRow>
      )}
    </View>
  );

  const createSection = ({ cropId, cropName, changes }) => ({
    key: String(cropId),
    title: cropName ?? t('whatChanged.allCrops'),
    data: changes,
    renderRow: (change, isLast) => (
      <CardSegment isLast={isLast} style={change.isUrgent && styles.urgent}>
        <ChangeDescription
          change={change}
          isForReader
          isFlagged={change.isUrgent}
        />
      </CardSegment>
    ),
  });

  return (
    <CardSectionList
      sections={visibleSections.map(createSection)}
      ListHeaderComponent={header}
      ListFooterComponent={
        <AppText variant="detail" color="textSecondary" style={styles.footer}>
          {t('common:labelNotice')}
        </AppText>
      }
    />
  );
};

const WhatChangedScreen = ({ navigation }) => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const summary = useSelector(selectWhatChanged);

  const dismissChanges = () => {
    navigation.goBack();
    dispatch(whatChangedDismissed());
  };

  return (
    <Screen>
      <Header
        title={t('whatChanged.title')}
        subtitle={
          summary && t('whatChanged.since', { version: summary.seenVersion })
        }
      />
      {summary ? (
        <>
          <ChangeList summary={summary} />
          <BottomBar>
            <Button label={t('whatChanged.done')} onPress={dismissChanges} />
          </BottomBar>
        </>
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('whatChanged.emptyTitle')}
            message={t('whatChanged.emptyMessage')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

const useStyles = createStylesHook(colors => ({
  header: { gap: GAP },
  urgent: { backgroundColor: colors.warningTint },
  footer: { marginTop: 16, textAlign: 'center' },
}));

export default WhatChangedScreen;
