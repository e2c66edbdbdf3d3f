import MapPin from 'lucide-react-native/icons/map-pin';

import { openLocation } from '@/components/navigation';
import { Notice } from '@/components/ui/Notice';
import { formatPlaceName } from '@/lib/i18n/format-place';
import { LANGUAGE_NAMES, getOtherLanguage } from '@/lib/i18n/language';
import { useAppDispatch, useLocale, useSetting } from '@/lib/state/hooks';
import { updateSettings } from '@/lib/state/settings-slice';

/** Offers the location and the other language until a place is set or the banner is closed. */
export function WelcomeBanner() {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const place = useSetting('place');
  const isDismissed = useSetting('isWelcomeDismissed');
  const otherLanguage = getOtherLanguage(locale.language);
  if (isDismissed) return null;

  return (
    <Notice
      icon={MapPin}
      body={locale.t('welcome.body', { place: formatPlaceName(locale, place) })}
      actions={[
        { label: locale.t('welcome.setLocation'), onPress: openLocation },
        {
          label: LANGUAGE_NAMES[otherLanguage],
          onPress: () => dispatch(updateSettings({ labelLanguage: otherLanguage })),
        },
      ]}
      onDismiss={() => dispatch(updateSettings({ isWelcomeDismissed: true }))}
    />
  );
}
