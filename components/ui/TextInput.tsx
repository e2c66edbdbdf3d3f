import type { ComponentProps, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { useTheme } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, FONT_SIZES } from '@/lib/theme/tokens';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  ref?: Ref<NativeTextInput>;
};

/** A bare input in the theme's font and colours. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, scheme, textScale } = useTheme();
  return (
    <NativeTextInput
      allowFontScaling={false}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.placeholder}
      style={[
        {
          color: colors.onSurface,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: FONT_SIZES.body * textScale,
          // The field's border shows focus.
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
