import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { UmbrellaIllustration } from '@/components/art/illustrations';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Screen';
import { useLocale } from '@/lib/state/hooks';

export function FailureState({ failure, onRetry }: { failure: 'crash' | 'load'; onRetry(): void }) {
  const { t } = useLocale();
  return (
    <Page overlay="none">
      <EmptyState
        illustration={<UmbrellaIllustration />}
        title={t(`failure.${failure}Title`)}
        body={t(`failure.${failure}Body`)}
        action={{ label: t('common.tryAgain'), icon: RotateCcw, onPress: onRetry }}
      />
    </Page>
  );
}
