import { ManuscriptIllustration } from '@/components/art/illustrations';
import { EmptyState } from '@/components/ui/EmptyState';
import type { TypedDateResult } from '@/lib/events/typed-date';
import { getYearBounds } from '@/lib/i18n/format-date';
import { useCalendar, useLocale } from '@/lib/state/hooks';

interface NoResultsProps {
  typedDate: TypedDateResult | null;
  onReset(): void;
}

export function NoResults({ typedDate, onReset }: NoResultsProps) {
  const { t } = useLocale();
  const calendar = useCalendar();
  if (typedDate?.status === 'found') return null;

  const messages = {
    noMatch: { title: t('search.emptyTitle'), body: t('search.emptyBody') },
    nonexistent: { title: t('search.nonexistentTitle'), body: t('search.nonexistentBody') },
    outOfRange: {
      title: t('day.outOfRangeTitle'),
      body: t('day.outOfRangeBody', getYearBounds(calendar)),
    },
  };
  return (
    <EmptyState
      illustration={<ManuscriptIllustration />}
      action={{ label: t('search.reset'), onPress: onReset }}
      {...messages[typedDate?.status ?? 'noMatch']}
    />
  );
}
