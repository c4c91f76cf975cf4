import { useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { useToast } from '../../../hooks/useToast';
import { selectPublishedCatalog } from '../../../store/bundle';
import { selectCropBlocks, selectRecord } from '../../../store/sprayLog';
import BlockSection from './form/BlockSection';
import DetailsSection from './form/DetailsSection';
import ProductSection from './form/ProductSection';
import TimesSection from './form/TimesSection';
import { useRecordForm } from './form/useRecordForm';
import { useSaveRecord } from './form/useSaveRecord';
import { useLogDeletion } from './useLogDeletion';
import { useSprayLogText } from './useSprayLogText';
import { withLogStorage } from './withLogStorage';

const selectCropName = (state, cropId) =>
  selectPublishedCatalog(state).getCrop(cropId)?.name ??
  selectCropBlocks(state, cropId)[0]?.cropName ??
  '';

const SprayRecordFormScreen = ({ navigation, route }) => {
  const t = useSprayLogText();
  const store = useStore();
  const showToast = useToast();
  const scrollRef = useRef(null);
  const { form, recordId, record, block, closeForm } = useRecordForm(
    route.params,
  );
  const cropId = useWatch({ control: form.control, name: 'cropId' });
  const cropName = useSelector(state => selectCropName(state, cropId));
  const saveRecord = useSaveRecord(recordId);
  const { deleteRecord } = useLogDeletion();

  const saveAndLeave = async submittedValues => {
    const savedRecord = await saveRecord(submittedValues, cropName);
    if (!savedRecord) {
      return;
    }
    closeForm();
    if (record) {
      navigation.goBack();
    } else {
      navigation.popTo('SprayBlock', { blockId: savedRecord.blockId });
    }
  };

  // The form focuses an invalid text input, but the block choice is not one.
  const showErrors = errors => {
    showToast({ message: t('form.invalid') });
    if (errors.blockId) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  };

  const deleteAndLeave = () => {
    closeForm();
    navigation.goBack();
    deleteRecord(selectRecord(store.getState(), record.id) ?? record, block);
  };

  if (!cropId) {
    return (
      <Screen>
        <Header title={t('recordSpray')} />
        <ScreenScrollView>
          <EmptyState
            icon="cloud-download-outline"
            title={t('form.noCropsTitle')}
            message={t('form.noCropsMessage')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header
        title={t(record ? 'form.editTitle' : 'recordSpray')}
        subtitle={cropName}
        actions={
          record && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t('form.delete')}
              onPress={deleteAndLeave}
            />
          )
        }
      />
      <FormProvider {...form}>
        <ScreenScrollView ref={scrollRef}>
          <BlockSection canChangeCrop={!record} />
          <ProductSection />
          <TimesSection />
          <DetailsSection />
        </ScreenScrollView>
      </FormProvider>
      <BottomBar>
        <Button
          label={t('form.save')}
          isBusy={form.formState.isSubmitting}
          onPress={form.handleSubmit(saveAndLeave, showErrors)}
        />
      </BottomBar>
    </Screen>
  );
};

export default withLogStorage(SprayRecordFormScreen);
