import { UnavailableScreen } from '@/components/ui/UnavailableScreen';
import { useLocale } from '@/lib/state/hooks';

export function NotFoundScreen() {
  const { t } = useLocale();
  return <UnavailableScreen title={t('failure.notFoundTitle')} body={t('failure.notFoundBody')} />;
}
