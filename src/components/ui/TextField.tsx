import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { TYPE_SCALE } from '../../theme/tokens';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  /** A control inside the field's trailing edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-surfaceInset';
  return (
    <View className="gap-1.5">
      <AppText variant="label" className="px-1">
        {label}
      </AppText>
      <View
        className={`flex-row items-center rounded-input border-2 bg-surfaceInset ${errorMessage ? 'border-danger' : validBorderClass}`}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={TYPE_SCALE.body.maxScale}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-2xl px-3.5 py-3 font-medium text-text ${inputProps.multiline ? 'min-h-28' : 'min-h-touch'}`}
          // No line height: on iOS it shifts the text of a single-line input off centre.
          style={{ fontSize: TYPE_SCALE.body.size, outlineStyle: 'solid', outlineWidth: 0 }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
