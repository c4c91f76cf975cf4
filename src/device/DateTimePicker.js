import NativePicker from '@react-native-community/datetimepicker';
import { useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** A wheel on iOS, and a dialog that opens on mount on Android. */
const DateTimePicker = ({ onChange, onDismiss, ...props }) => {
  const callbacksRef = useRef(null);
  useLayoutEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });

  // Android resets the open dialog's selection when a handler changes identity.
  const [handlers] = useState(() => ({
    onValueChange: (_, date) => callbacksRef.current.onChange(date),
    onDismiss: () => callbacksRef.current.onDismiss?.(),
    onError: () => callbacksRef.current.onDismiss?.(),
  }));

  return (
    <NativePicker
      {...props}
      {...handlers}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      style={styles.picker}
    />
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export default DateTimePicker;
