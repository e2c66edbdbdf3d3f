import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { getSelectedLabel, type ChoiceProps, type OptionValue } from '@/components/ui/option';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet, useSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinSpokenPhrases } from '@/lib/i18n/locale';

interface SettingRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  onPress(): void;
}

export function SettingRow({ icon, label, value, onPress }: SettingRowProps) {
  return (
    <Touchable
      aria-label={joinSpokenPhrases(label, value)}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3"
    >
      <Icon icon={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium">{label}</Text>
        {value !== undefined && (
          <FittedText color="onSurfaceVariant" reservedWidth={92}>
            {value}
          </FittedText>
        )}
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" size={16} />
    </Touchable>
  );
}

/** A row that opens its options in a sheet. */
export function ChoiceSettingRow<Value extends OptionValue>({
  icon,
  ...choice
}: ChoiceProps<Value> & { icon: LucideIcon }) {
  const sheet = useSheet();

  function selectValue(value: Value) {
    choice.onChange(value);
    sheet.control.onClose();
  }

  return (
    <>
      <SettingRow
        icon={icon}
        label={choice.label}
        value={getSelectedLabel(choice)}
        onPress={sheet.open}
      />
      <Sheet title={choice.label} {...sheet.control}>
        <OptionList {...choice} onChange={selectValue} />
      </Sheet>
    </>
  );
}
