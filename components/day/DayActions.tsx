import BellPlus from 'lucide-react-native/icons/bell-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { View } from 'react-native';

import { openNewReminder } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { DayDetails } from '@/lib/calendar/day-details';
import { formatSharedDay } from '@/lib/i18n/format-day';
import { useLocale, useServices, useSetting } from '@/lib/state/hooks';

export function DayActions({ day }: { day: DayDetails }) {
  const locale = useLocale();
  const { t } = locale;
  const { sharing } = useServices();
  const place = useSetting('place');
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareDay() {
    setHasShareFailed(false);
    sharing.shareText(formatSharedDay(locale, day, place)).catch(() => setHasShareFailed(true));
  }

  return (
    <>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Button
            icon={BellPlus}
            label={t('day.remindMe')}
            onPress={() => openNewReminder({ date: day.date })}
          />
        </View>
        <IconButton
          icon={Share2}
          label={t('day.share')}
          size={20}
          onPress={shareDay}
          className="bg-primaryContainer"
        />
      </View>
      <FieldError error={hasShareFailed ? t('day.shareFailed') : undefined} />
    </>
  );
}
