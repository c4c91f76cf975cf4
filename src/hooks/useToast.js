import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction })`. */
export const useToast = () => useContext(ToastContext);

export const ToastClearanceContext = createContext(null);

/** Keeps toasts `width` short of the right gutter while this screen is focused. */
export const useToastClearance = width => {
  const setClearance = useContext(ToastClearanceContext);
  useFocusEffect(
    useCallback(() => {
      setClearance(width);
      return () => setClearance(0);
    }, [setClearance, width]),
  );
};
