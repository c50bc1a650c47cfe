// A line of secondary text.
import type { TextProps } from 'react-native';
import AppText from './AppText';

export default function Hint(textProps: TextProps) {
  return <AppText variant="detail" color="secondaryText" {...textProps} />;
}
