import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../styles';
import { Field, type FieldProps } from './Field';
import { useStyles } from './styles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onFocus' | 'style'> {
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  suggestionLabel,
  isPrivate,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      suggestionLabel={suggestionLabel}
      isPrivate={isPrivate}>
      <View
        style={[
          styles.box,
          suggestionLabel !== undefined && styles.suggestedBox,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            trailing !== undefined && styles.inputBeforeControl,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
