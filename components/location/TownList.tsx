import { useDeferredValue, useState } from 'react';

import { OptionList } from '@/components/ui/OptionList';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/places/place';
import { getTownPlace, groupTownsByRegion, searchTowns } from '@/lib/places/towns';
import { useDeviceTime, useLocale } from '@/lib/state/hooks';

import { buildTownOptions } from './town-options';

interface TownListProps {
  selectedName: string;
  onSelect(place: Place): void;
}

export function TownList({ selectedName, onSelect }: TownListProps) {
  const locale = useLocale();
  const { t } = locale;
  const { timeZone } = useDeviceTime();
  const [query, setQuery] = useState('');
  const townsByRegion = groupTownsByRegion(searchTowns(useDeferredValue(query)), timeZone);

  return (
    <>
      <SearchField label={t('location.searchTowns')} query={query} onChange={setQuery} />
      {townsByRegion.size === 0 && <Text color="onSurfaceVariant">{t('location.noTowns')}</Text>}
      {[...townsByRegion].map(([region, towns]) => (
        <Section key={region} title={t(`region.${region}`)}>
          <OptionList
            label={t(`region.${region}`)}
            value={selectedName}
            options={buildTownOptions(locale, towns)}
            onChange={(name) => onSelect(getTownPlace(name))}
          />
        </Section>
      ))}
    </>
  );
}
