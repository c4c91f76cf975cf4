import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { GAP, GUTTER, RADII } from '../theme';
import AppText from './AppText';
import Bar from './Bar';
import IconButton from './IconButton';
import Overlay from './Overlay';

/**
 * A bottom sheet, shown while it is mounted. Its children scroll, unless
 * `hasOwnList` says that they are a virtualized list. `footer` stays in view.
 */
const Sheet = ({ title, subtitle, onClose, hasOwnList, footer, children }) => {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const inputScrollProps = useFocusedInputScroll(scrollRef);
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      containerStyle={[styles.container, { paddingTop: insets.top + 24 }]}
      panelStyle={[
        styles.panel,
        { paddingBottom: Math.max(insets.bottom, 16) },
      ]}
    >
      <Bar style={styles.heading}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          variant="tinted"
          icon="close"
          label={t('actions.close')}
          onPress={onClose}
        />
      </Bar>
      {hasOwnList ? (
        children
      ) : (
        <ScrollView
          ref={scrollRef}
          {...inputScrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <Bar style={styles.content}>{footer}</Bar>}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  panel: {
    maxWidth: 600,
    gap: GAP,
    paddingTop: 18,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
  },
  titles: { flex: 1 },
  content: { gap: GAP, paddingHorizontal: GUTTER },
});

export default Sheet;
