import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII, createStylesHook } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A control with its label above it, and its error or hint below it. */
const Field = ({ label, hint, error, style, children }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={17} color="danger" />
          <AppText variant="detail" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

/** The outline that text, select and date controls share. */
export const useControlStyles = createStylesHook(colors => ({
  control: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 5 },
  errorText: { flex: 1 },
});

export default Field;
