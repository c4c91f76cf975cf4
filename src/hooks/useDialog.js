import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showDialog({ tone, icon, title, message, items, actions })`, which
 * resolves with the pressed action's `value`, or undefined if dismissed. An
 * action is `{ label, value, variant }`. `confirm` is the two-button form.
 */
export const useDialog = () => useContext(DialogContext);
