import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useLocale } from '@/lib/state/hooks';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center rounded-full border border-outline bg-surface pl-4">
      <Icon icon={Search} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        numberOfLines={1}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-touch min-w-0 flex-1 px-2.5 py-2"
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color="onSurfaceVariant"
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
