import { Picker } from '@react-native-picker/picker';
import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLocale } from '@/lib/state/hooks';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, FONT_SIZES } from '@/lib/theme/tokens';

import { Button } from './Button';
import { Columns, FieldButton, FieldValue } from './Field';
import { getSelectedLabel, type ChoiceProps, type OptionValue } from './option';
import { Sheet, useSheet, type SheetControl } from './Sheet';

/** iOS draws a picker as an inline wheel; Android draws a field that opens a list. */
const IS_WHEEL = Platform.OS === 'ios';

/** The platform's picker, for use inside a sheet. */
export function Select<Value extends OptionValue>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  const { colors, textScale } = useTheme();
  const fontSize = Math.min(FONT_SIZES.title * textScale, FONT_SIZES.headline);
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
      itemStyle={{ color: colors.onSurface, fontFamily: FONT_FAMILIES.medium, fontSize }}
      style={!IS_WHEEL && styles.touchLayer}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
          style={{ fontSize }}
        />
      ))}
    </Picker>
  );
  if (IS_WHEEL) return picker;

  return (
    <View className="min-h-touch grow">
      <View aria-hidden className="grow">
        <FieldValue label={label} value={getSelectedLabel({ options, value })} />
      </View>
      {picker}
    </View>
  );
}

/** Groups the pickers of one value, such as the hour and the minute. */
export function SelectGroup({ children }: { children: ReactNode }) {
  if (!IS_WHEEL) return <Columns>{children}</Columns>;
  return (
    <View className="flex-row">
      {Children.map(children, (child) => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}

/** A sheet whose controls apply at once, with a button that closes it. */
export function PickerSheet({
  children,
  ...props
}: SheetControl & { title: string; children: ReactNode }) {
  const { t } = useLocale();
  return (
    <Sheet {...props}>
      {children}
      <Button label={t('common.done')} onPress={props.onClose} />
    </Sheet>
  );
}

/** The platform's picker as a form field. On iOS the wheel opens in a sheet. */
export function SelectField<Value extends OptionValue>(props: ChoiceProps<Value>) {
  const sheet = useSheet();
  if (!IS_WHEEL) return <Select {...props} />;

  return (
    <>
      <FieldButton label={props.label} value={getSelectedLabel(props)} onPress={sheet.open} />
      <PickerSheet title={props.label} {...sheet.control}>
        <Select {...props} />
      </PickerSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The native control covers the themed field. At opacity 0, TalkBack would skip it.
  touchLayer: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
