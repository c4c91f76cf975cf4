import { useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';

const ScreenScrollView = ({ ref, contentContainerStyle, ...props }) => {
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...useFocusedInputScroll(scrollRef)}
      {...props}
      contentContainerStyle={[useContentStyle(), contentContainerStyle]}
    />
  );
};

export default ScreenScrollView;
