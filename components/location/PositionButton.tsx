import { useNavigation } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { buildCoordinatePlace } from '@/lib/places/coordinates';
import type { Place } from '@/lib/places/place';
import { requestPosition, type PositionFailure } from '@/lib/places/request-position';
import { useLocale, useServices } from '@/lib/state/hooks';

export function PositionButton({ onSelect }: { onSelect(place: Place): void }) {
  const { t } = useLocale();
  const { appHost, clock, positionProvider } = useServices();
  const navigation = useNavigation();
  const [status, setStatus] = useState<'idle' | 'locating' | PositionFailure>('idle');
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: appHost.openSystemSettings,
  };

  async function locateUser() {
    setStatus('locating');
    const result = await requestPosition(positionProvider);
    setStatus('failure' in result ? result.failure : 'idle');

    // A late position must not replace a town that the user chose in the meantime.
    if ('position' in result && navigation.isFocused()) {
      onSelect(buildCoordinatePlace({ ...result.position, timeZone: clock.getTimeZone() }, 'gps'));
    }
  }

  return (
    <View className="gap-2">
      <Button
        icon={LocateFixed}
        label={t(status === 'locating' ? 'location.locating' : 'location.usePosition')}
        isBusy={status === 'locating'}
        onPress={locateUser}
      />
      {status === 'idle' || status === 'locating' ? (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('location.privacy')}
        </Text>
      ) : (
        <Notice
          isAnnounced
          icon={LocateOff}
          tone="festival"
          body={t(`positionFailure.${status}`)}
          actions={status === 'blocked' ? [settingsAction] : []}
        />
      )}
    </View>
  );
}
