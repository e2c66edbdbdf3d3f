import { useState } from 'react';

import { FieldButton } from './Field';
import type { Option } from './option';
import { OptionList } from './OptionList';
import { SearchField } from './SearchField';
import { Sheet, useSheet } from './Sheet';
import { Text } from './Text';

interface SearchResultsProps {
  label: string;
  value: string;
  emptyMessage: string;
  searchOptions(query: string): Option<string>[];
  onChange(value: string): void;
}

function SearchResults({
  query,
  emptyMessage,
  searchOptions,
  ...choiceProps
}: SearchResultsProps & { query: string }) {
  const options = searchOptions(query);
  if (options.length === 0) return <Text color="onSurfaceVariant">{emptyMessage}</Text>;
  return <OptionList options={options} {...choiceProps} />;
}

interface SearchableFieldProps extends SearchResultsProps {
  valueLabel: string;
  searchLabel: string;
  error?: string;
}

/** A field with too many options for a picker. It opens a sheet with a search box. */
export function SearchableField({
  valueLabel,
  searchLabel,
  error,
  onChange,
  ...resultsProps
}: SearchableFieldProps) {
  const sheet = useSheet();
  const [query, setQuery] = useState('');

  function selectValue(value: string) {
    onChange(value);
    sheet.control.onClose();
  }

  return (
    <>
      <FieldButton
        label={resultsProps.label}
        value={valueLabel}
        error={error}
        onPress={sheet.open}
      />
      <Sheet
        title={resultsProps.label}
        toolbar={<SearchField label={searchLabel} query={query} onChange={setQuery} />}
        {...sheet.control}
      >
        <SearchResults query={query} onChange={selectValue} {...resultsProps} />
      </Sheet>
    </>
  );
}
