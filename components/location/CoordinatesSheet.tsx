import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Field';
import { buildOptions } from '@/components/ui/option';
import { SearchableField } from '@/components/ui/SearchableField';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { AXES, buildCoordinatePlace, parseCoordinate, type Axis } from '@/lib/places/coordinates';
import type { Place } from '@/lib/places/place';
import { formatTimeZoneName, searchTimeZones } from '@/lib/places/time-zones';
import { useDeviceTime, useLocale } from '@/lib/state/hooks';

const EXAMPLES: Record<Axis, string> = { latitude: '10.53', longitude: '76.21' };

interface CoordinateFieldProps {
  axis: Axis;
  text: string;
  isErrorVisible: boolean;
  onChange(text: string): void;
}

function CoordinateField({ axis, text, isErrorVisible, onChange }: CoordinateFieldProps) {
  const { t } = useLocale();
  const { maxDegrees, positiveLetter, negativeLetter } = AXES[axis];
  const result = parseCoordinate(text, axis);
  const errorValues = {
    example: EXAMPLES[axis],
    limit: maxDegrees,
    letters: `${positiveLetter}, ${negativeLetter}`.toUpperCase(),
  };

  return (
    <TextField
      label={t(`location.${axis}`)}
      placeholder={EXAMPLES[axis]}
      value={text}
      error={
        isErrorVisible && 'error' in result
          ? t(`coordinateError.${result.error}`, errorValues)
          : undefined
      }
      // The numeric keypads lack the minus sign, the comma or the hemisphere letters.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password'}
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={onChange}
    />
  );
}

export function CoordinatesSheet({
  onSelect,
  ...control
}: SheetControl & { onSelect(place: Place): void }) {
  const { t } = useLocale();
  const [timeZone, setTimeZone] = useState(useDeviceTime().timeZone);
  const [latitudeText, setLatitudeText] = useState('');
  const [longitudeText, setLongitudeText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitCoordinates() {
    setIsSubmitted(true);
    const latitude = parseCoordinate(latitudeText, 'latitude');
    const longitude = parseCoordinate(longitudeText, 'longitude');
    if ('error' in latitude || 'error' in longitude) return;

    control.onClose();
    const observer = { latitude: latitude.degrees, longitude: longitude.degrees, timeZone };
    onSelect(buildCoordinatePlace(observer, 'manual'));
  }

  return (
    <Sheet title={t('location.coordinates')} {...control}>
      <Columns>
        <CoordinateField
          axis="latitude"
          text={latitudeText}
          isErrorVisible={isSubmitted}
          onChange={setLatitudeText}
        />
        <CoordinateField
          axis="longitude"
          text={longitudeText}
          isErrorVisible={isSubmitted}
          onChange={setLongitudeText}
        />
      </Columns>
      <SearchableField
        label={t('location.timeZone')}
        value={timeZone}
        valueLabel={formatTimeZoneName(timeZone)}
        searchLabel={t('location.searchZones')}
        emptyMessage={t('location.noZones')}
        searchOptions={(query) => buildOptions(searchTimeZones(query), formatTimeZoneName)}
        onChange={setTimeZone}
      />
      <Button label={t('location.useCoordinates')} onPress={submitCoordinates} />
    </Sheet>
  );
}
