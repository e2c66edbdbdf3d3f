import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-primary' : 'border-outline';

  return (
    <View className="gap-1">
      <View
        className={clsx('rounded-field border bg-surface', error ? 'border-error' : restingBorder)}
      >
        <View aria-hidden className="pointer-events-none px-3 pt-1.5">
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </View>
        {/* The input extends up over the label, so that the whole field is its touch target. */}
        <TextInput
          aria-label={label}
          textAlignVertical="top"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="-mt-5 min-h-touch px-3 pb-2 pt-[22px]"
          {...inputProps}
        />
      </View>
      <FieldError error={error} />
      {hint !== undefined && (
        <Text aria-live="polite" variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  );
}
