// Lets a text field tell the scroll view around it that it has the focus.
import { createContext } from 'react';
import type { View } from 'react-native';

export const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => {}
);
