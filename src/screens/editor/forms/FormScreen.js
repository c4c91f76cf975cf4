import { useTranslation } from 'react-i18next';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';

/** The frame of a `useEditorForm`. `onDelete` resolves with whether it deleted. */
const FormScreen = ({
  form,
  title,
  subtitle,
  onDelete,
  scrollRef,
  children,
}) => {
  const { t } = useTranslation();

  const deleteAndClose = async () => {
    if (await onDelete()) {
      form.close();
    }
  };

  return (
    <Screen>
      <Header
        title={title}
        subtitle={subtitle}
        actions={
          onDelete && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t('actions.delete')}
              onPress={deleteAndClose}
            />
          )
        }
      />
      <ScreenScrollView ref={scrollRef}>
        {form.isRecovered && (
          <Notice message={t('editor:forms.backup.recovered')} />
        )}
        {children}
      </ScreenScrollView>
      <BottomBar>
        <Button label={t('actions.save')} onPress={form.save} />
      </BottomBar>
    </Screen>
  );
};

export default FormScreen;
