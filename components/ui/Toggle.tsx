import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isLabelVisible?: boolean;
}

/** A switch inside a full-size touch target. */
export function Toggle({ label, isOn, onChange, isLabelVisible = true }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-w-touch flex-row items-center justify-end gap-3"
    >
      {isLabelVisible && (
        <View className="flex-1">
          <Text weight="medium">{label}</Text>
        </View>
      )}
      <View aria-hidden className="pointer-events-none">
        <Switch value={isOn} />
      </View>
    </Touchable>
  );
}
