import Sparkles from 'lucide-react-native/icons/sparkles';
import { Suspense, lazy, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { buildTownOptions } from '@/components/location/town-options';
import { Button } from '@/components/ui/Button';
import { DateFields } from '@/components/ui/DateFields';
import { FieldError } from '@/components/ui/Field';
import { SearchableField } from '@/components/ui/SearchableField';
import { Section } from '@/components/ui/Section';
import { Sheet, useSheet } from '@/components/ui/Sheet';
import { TimePicker } from '@/components/ui/TimeField';
import { Toggle } from '@/components/ui/Toggle';
import type { BirthAlmanac } from '@/lib/calendar/birth-almanac';
import { formatPlaceName } from '@/lib/i18n/format-place';
import { REFERENCE_PLACE, type Place } from '@/lib/places/place';
import { getTownPlace, searchTowns } from '@/lib/places/towns';
import { EARLIEST_DATE } from '@/lib/reminders/draft';
import { useLocale, useToday } from '@/lib/state/hooks';
import { isIsoDate } from '@/lib/time/iso-date';
import type { TimeOfDay } from '@/lib/time/time-of-day';

import type { RuleFieldProps } from './rule-field-props';

const NaalCandidates = lazy(() => import('./NaalCandidates'));

function TownField({ place, onChange }: { place: Place; onChange(place: Place): void }) {
  const locale = useLocale();
  return (
    <SearchableField
      label={locale.t('finder.town')}
      value={place.name}
      valueLabel={formatPlaceName(locale, place)}
      searchLabel={locale.t('location.searchTowns')}
      emptyMessage={locale.t('location.noTowns')}
      searchOptions={(query) => buildTownOptions(locale, searchTowns(query))}
      onChange={(name) => onChange(getTownPlace(name))}
    />
  );
}

/** Fills in the month, Naal and Thidhi from the date, time and town of a birth or death. */
export function NaalFinder({ rule, onChange }: RuleFieldProps) {
  const { t } = useLocale();
  const today = useToday();
  const sheet = useSheet();
  const [date, setDate] = useState(today);
  const [time, setTime] = useState<TimeOfDay | null>(null);
  const [place, setPlace] = useState(REFERENCE_PLACE);
  const isDeath = rule.observanceRule === 'sraddham';

  function applyAlmanac({ meMonth, naalIndex, thidhiIndex }: BirthAlmanac) {
    // A date of birth means a pirannal, whose rule differs from that of "Other".
    onChange({
      meMonth,
      naalIndex,
      thidhiIndex,
      observanceRule: isDeath ? 'sraddham' : 'pirannal',
    });
    sheet.control.onClose();
  }

  return (
    <View className="-my-2 items-start">
      <Button
        variant="text"
        icon={Sparkles}
        label={t(isDeath ? 'finder.openForDeath' : 'finder.openForBirth')}
        onPress={sheet.open}
      />
      <Sheet title={t('finder.title')} {...sheet.control}>
        <Section title={t(isDeath ? 'finder.deathDate' : 'finder.birthDate')}>
          <DateFields
            date={date}
            range={{ firstDate: EARLIEST_DATE, lastDate: today }}
            onChange={setDate}
          />
          <FieldError error={date > today ? t('finder.futureDate') : undefined} />
        </Section>
        <TownField place={place} onChange={setPlace} />
        <Toggle
          label={t('finder.isTimeKnown')}
          isOn={time !== null}
          onChange={(isTimeKnown) => setTime(isTimeKnown ? '12:00' : null)}
        />
        {time !== null && <TimePicker time={time} onChange={setTime} />}
        {isIsoDate(date) && date <= today && (
          <Suspense fallback={<ActivityIndicator aria-label={t('finder.title')} />}>
            <NaalCandidates
              query={{ date, time, timeZone: place.timeZone }}
              onSelect={applyAlmanac}
            />
          </Suspense>
        )}
      </Sheet>
    </View>
  );
}
