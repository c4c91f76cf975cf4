import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DialogContext } from '../hooks/useDialog';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { GAP, GUTTER, RADII } from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import Overlay from './Overlay';

const Dialog = ({ tone, icon, title, message, items, actions, onAnswer }) => {
  const isShort = useIsShortWindow();
  return (
    <Overlay
      label={title}
      onClose={() => onAnswer(undefined)}
      containerStyle={styles.container}
      panelStyle={[styles.panel, isShort && styles.widePanel]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {!isShort && (
          <View style={styles.icon}>
            <IconTile icon={icon} tone={tone} size={60} isRound />
          </View>
        )}
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
        {items?.map((item, index) => (
          <AppText key={index} variant="label">
            • {item}
          </AppText>
        ))}
      </ScrollView>
      <View style={[styles.actions, isShort && styles.actionRow]}>
        {actions.map(({ label, value, variant }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => onAnswer(value)}
            style={isShort && styles.rowAction}
          />
        ))}
      </View>
    </Overlay>
  );
};

/** Shows the dialogs that `useDialog` requests, one at a time. */
const DialogHost = ({ children }) => {
  const { t } = useTranslation();
  const [requests, setRequests] = useState([]);

  const dialogs = useMemo(() => {
    const showDialog = ({ actions = [{ label: t('actions.ok') }], ...props }) =>
      new Promise(resolve =>
        setRequests(queue => [...queue, { ...props, actions, resolve }]),
      );

    const confirm = async ({
      confirmLabel,
      cancelLabel = t('actions.cancel'),
      isDestructive,
      tone = isDestructive ? 'danger' : 'info',
      ...props
    }) => {
      const variant = isDestructive ? 'danger' : 'primary';
      const actions = [
        { label: confirmLabel, value: true, variant },
        { label: cancelLabel, value: false, variant: 'secondary' },
      ];
      return Boolean(await showDialog({ ...props, tone, actions }));
    };

    return { confirm, showDialog };
  }, [t]);

  const [request] = requests;
  const answerRequest = value => {
    setRequests(queue => queue.filter(item => item !== request));
    request.resolve(value);
  };

  return (
    <DialogContext value={dialogs}>
      {children}
      {request && <Dialog {...request} onAnswer={answerRequest} />}
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 2 * GUTTER,
  },
  panel: { maxWidth: 400, gap: 10, padding: GUTTER, borderRadius: RADII.sheet },
  widePanel: { maxWidth: 600 },
  actions: { gap: 10 },
  actionRow: { flexDirection: 'row' },
  rowAction: { flex: 1 },
  content: { gap: 8, paddingBottom: GAP },
  icon: { alignSelf: 'center', marginBottom: 4 },
});

export default DialogHost;
