import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { joinSpokenPhrases } from '@/lib/i18n/locale';

import { Icon } from './Icon';
import { useIsSingleColumn } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Lays its children out in equal columns, or in one column when the text is large. */
export function Columns({ children }: { children: ReactNode }) {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View className={clsx('gap-3', !isSingleColumn && 'flex-row')}>
      {Children.map(Children.toArray(children), (child) => (
        <View className={isSingleColumn ? 'shrink-0' : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}

export function FieldError({ error }: { error: string | undefined }) {
  if (error === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="error">
      {error}
    </Text>
  );
}

interface FieldValueProps {
  label: string;
  value: string;
  error?: string;
}

/** The appearance of a field whose value is chosen, not typed. */
export function FieldValue({ label, value, error }: FieldValueProps) {
  return (
    <View
      className={clsx(
        'grow flex-row items-center gap-1 rounded-field border bg-surface py-1.5 pl-3 pr-2',
        error ? 'border-error' : 'border-outline',
      )}
    >
      <View className="flex-1">
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <Text weight="medium">{value}</Text>
      </View>
      <Icon icon={ChevronDown} color="onSurface" size={18} />
    </View>
  );
}

export function FieldButton({ onPress, ...props }: FieldValueProps & { onPress(): void }) {
  return (
    <View className="grow gap-1">
      <Touchable
        aria-label={joinSpokenPhrases(props.label, props.value)}
        onPress={onPress}
        className="grow"
      >
        <FieldValue {...props} />
      </Touchable>
      <FieldError error={props.error} />
    </View>
  );
}
