import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme/theme-context';

import type { ChoiceProps, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

const GRID_COLUMN_WIDTH = 104;

export function ChipGroup<Value extends OptionValue>({
  label,
  value,
  options,
  onChange,
  isGrid = false,
}: ChoiceProps<Value> & { isGrid?: boolean }) {
  const { textScale } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-w-touch max-w-full justify-center py-1"
            style={isGrid && { flexGrow: 1, flexBasis: GRID_COLUMN_WIDTH * textScale }}
          >
            <View
              className={clsx(
                'rounded-3xl border pb-[5px] pt-[7px]',
                isGrid ? 'px-1' : 'px-3.5',
                isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface',
              )}
            >
              <Text weight="medium" align="center" color={isSelected ? 'onPrimary' : 'onSurface'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A chip group under its visible label. */
export function ChipField<Value extends OptionValue>(props: ChoiceProps<Value>) {
  return (
    <View className="-mb-1">
      <Text aria-hidden variant="caption" weight="semibold" color="onSurfaceVariant">
        {props.label}
      </Text>
      <ChipGroup {...props} />
    </View>
  );
}
