import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionCard from '../../../components/SectionCard';
import { createBackup } from '../../../domain/sprayLog/backup';
import { BackupError } from '../../../domain/sprayLog/backupSchema';
import { createCsv } from '../../../domain/sprayLog/csv';
import { useDialog } from '../../../hooks/useDialog';
import { useDevice } from '../../../hooks/useServices';
import { pickBackup, shareLogFile } from '../../../services/sprayLogFiles';
import { mergeIntoLog, selectSprayLog } from '../../../store/sprayLog';
import { useSprayLogText } from './useSprayLogText';

/** A card whose button runs `onRun`, and says so in a dialog if that fails. */
const FileAction = ({ name, icon, disabled, onRun }) => {
  const t = useSprayLogText();
  const { showDialog } = useDialog();
  const [isBusy, setIsBusy] = useState(false);

  const runAction = async () => {
    setIsBusy(true);
    // Lets the spinner appear before a large log blocks the JavaScript thread.
    await new Promise(resolve => requestAnimationFrame(resolve));
    try {
      await onRun();
    } catch (error) {
      showDialog({
        tone: 'danger',
        title: t(`files.${name}.failed`),
        message:
          error instanceof BackupError
            ? t(`files.errors.${error.code}`, { path: error.path })
            : t('files.errors.device'),
      });
    } finally {
      setIsBusy(false);
    }
  };

  return (
    <SectionCard icon={icon} title={t(`files.${name}.title`)}>
      <AppText variant="value" color="textSecondary">
        {t(`files.${name}.message`)}
      </AppText>
      <Button
        variant="tinted"
        isCompact
        label={t(`files.${name}.action`)}
        isBusy={isBusy}
        disabled={disabled}
        onPress={runAction}
      />
    </SectionCard>
  );
};

const BackupPanel = () => {
  const t = useSprayLogText();
  const device = useDevice();
  const dispatch = useDispatch();
  const { showDialog } = useDialog();
  const log = useSelector(selectSprayLog);
  const isEmpty = log.records.length === 0;

  const exportCsv = () =>
    shareLogFile(
      device,
      'csv',
      createCsv(log, id => t(`csv.${id}`)),
    );

  const restoreBackup = async () => {
    const backup = await pickBackup(device);
    if (!backup) {
      return;
    }
    const { counts, isStored } = await dispatch(mergeIntoLog(backup));
    showDialog({
      tone: isStored ? 'success' : 'warning',
      title: t(isStored ? 'files.restore.done' : 'files.restore.notStored'),
      message: t('files.restore.counts', counts),
    });
  };

  return (
    <ScreenScrollView>
      <Notice icon="phone-portrait-outline" message={t('files.onlyHere')} />
      <FileAction
        name="export"
        icon="document-text-outline"
        disabled={isEmpty}
        onRun={exportCsv}
      />
      <FileAction
        name="backup"
        icon="archive-outline"
        disabled={isEmpty}
        onRun={() => shareLogFile(device, 'json', createBackup(log))}
      />
      <FileAction
        name="restore"
        icon="download-outline"
        onRun={restoreBackup}
      />
    </ScreenScrollView>
  );
};

export default BackupPanel;
