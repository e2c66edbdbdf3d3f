import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { joinSpokenPhrases } from '@/lib/i18n/locale';

import { ListCard } from './Card';
import { Icon } from './Icon';
import type { ChoiceProps, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OptionList<Value extends OptionValue>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            aria-label={joinSpokenPhrases(option.label, option.description)}
            onPress={() => onChange(option.value)}
            className="flex-row items-center gap-2 py-2.5"
          >
            <View className="flex-1">
              <Text weight={option.value === value ? 'bold' : 'medium'}>{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="caption" color="onSurfaceVariant">
                  {option.description}
                </Text>
              )}
            </View>
            {option.value === value && <Icon icon={Check} />}
          </Touchable>
        ))}
      </ListCard>
    </View>
  );
}
