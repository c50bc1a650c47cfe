// A labelled text input, with a hint or an error beside its label.
import { useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FocusedFieldContext } from '../context/FocusedFieldContext';
import { usePalette } from '../context/PaletteContext';
import { useWindowOrientation } from '../hooks/useWindowOrientation';
import { FONTS, RADIUS, SPACE, TEXT_STYLES } from '../theme/metrics';
import AppText from './AppText';
import Hint from './Hint';
import Row from './Row';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string | null;
}

/** In landscape the keyboard leaves room for only two lines. */
const MULTILINE_HEIGHT = { portrait: 112, landscape: 68 };

export default function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const orientation = useWindowOrientation();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? palette.accent : palette.border;

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    setFocusedField(hasFocus ? fieldRef.current : null);
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Row style={styles.labelRow}>
        <AppText variant="detail">{label}</AppText>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </Row>
      <TextInput
        aria-label={label}
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.secondaryText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.tile,
            borderColor: error ? palette.dangerText : restingBorderColor,
          },
          inputProps.multiline && {
            height: MULTILINE_HEIGHT[orientation],
            textAlignVertical: 'top',
          },
        ]}
        {...inputProps}
      />
      {error ? (
        <AppText role="alert" variant="detail" color="dangerText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  labelRow: { justifyContent: 'space-between' },
  input: {
    minHeight: 48,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.paragraph.fontSize,
  },
});
