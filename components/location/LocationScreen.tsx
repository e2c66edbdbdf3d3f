import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { StackScreen, navigateBack } from '@/components/ui/Screen';
import { useSheet } from '@/components/ui/Sheet';
import { formatPlaceName } from '@/lib/i18n/format-place';
import type { Place } from '@/lib/places/place';
import { useAppDispatch, useLocale, useSetting } from '@/lib/state/hooks';
import { setPlace } from '@/lib/state/settings-slice';

import { CoordinatesSheet } from './CoordinatesSheet';
import { PositionButton } from './PositionButton';
import { TownList } from './TownList';

export function LocationScreen() {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const place = useSetting('place');
  const coordinatesSheet = useSheet();

  function selectPlace(newPlace: Place) {
    dispatch(setPlace(newPlace));
    navigateBack();
  }

  return (
    <StackScreen
      title={t('location.title')}
      footer={
        <Button
          variant="tinted"
          icon={Compass}
          label={t('location.coordinates')}
          onPress={coordinatesSheet.open}
        />
      }
    >
      <ListCard>
        <InfoRow
          icon={MapPin}
          title={formatPlaceName(locale, place)}
          body={t('location.current')}
        />
      </ListCard>
      <PositionButton onSelect={selectPlace} />
      <TownList selectedName={place.name} onSelect={selectPlace} />
      <CoordinatesSheet onSelect={selectPlace} {...coordinatesSheet.control} />
    </StackScreen>
  );
}
