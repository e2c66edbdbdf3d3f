import Undo2 from 'lucide-react-native/icons/undo-2';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { useLocale } from '@/lib/state/hooks';

export function TodayButton(props: { hasTabBar: boolean; onPress(): void }) {
  const { t } = useLocale();
  return <FloatingButton icon={Undo2} label={t('date.today')} {...props} />;
}
