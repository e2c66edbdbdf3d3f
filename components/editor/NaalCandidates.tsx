import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Moon } from '@/components/art/Moon';
import { RowText } from '@/components/ui/RowText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  listBirthCandidates,
  type BirthAlmanac,
  type BirthCandidate,
  type BirthQuery,
} from '@/lib/calendar/birth-almanac';
import { getQualifiedIntervalName } from '@/lib/i18n/format-almanac';
import { getMonthName } from '@/lib/i18n/format-date';
import { formatTime, formatTimeRange } from '@/lib/i18n/format-time';
import { joinPhrases, joinSpokenPhrases, type Locale } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/state/hooks';

function formatPartOfDay(locale: Locale, { startsAt, endsAt }: BirthCandidate, timeZone: string) {
  if (startsAt !== null && endsAt !== null) {
    return formatTimeRange(locale, startsAt, endsAt, timeZone);
  }
  if (startsAt !== null) {
    return locale.t('finder.from', { time: formatTime(locale, startsAt, timeZone) });
  }
  if (endsAt !== null) {
    return locale.t('almanac.until', { time: formatTime(locale, endsAt, timeZone) });
  }
  return null;
}

interface NaalCandidatesProps {
  query: BirthQuery;
  onSelect(almanac: BirthAlmanac): void;
}

// A default export, because `lazy` loads this module and with it the ephemeris.
export default function NaalCandidates({ query, onSelect }: NaalCandidatesProps) {
  const locale = useLocale();
  const candidates = listBirthCandidates(query);

  return (
    <View className="gap-2">
      <Text variant="caption" color="onSurfaceVariant">
        {locale.t(candidates.length > 1 ? 'finder.chooseCandidate' : 'finder.confirmCandidate')}
      </Text>
      {candidates.map((candidate) => {
        const title = locale.t('rule.inMonth', {
          name: getQualifiedIntervalName(locale, 'naal', candidate.naalIndex),
          month: getMonthName(locale, 'meMonths', candidate.meMonth),
        });
        const subtitle = joinPhrases(
          formatPartOfDay(locale, candidate, query.timeZone),
          getQualifiedIntervalName(locale, 'thidhi', candidate.thidhiIndex),
        );
        return (
          <Touchable
            key={candidate.startsAt}
            aria-label={joinSpokenPhrases(title, subtitle)}
            onPress={() => onSelect(candidate)}
            className="flex-row items-center gap-3 rounded-card bg-primaryContainer p-3"
          >
            <Moon thidhiIndex={candidate.thidhiIndex} size={24} />
            <RowText title={title} subtitle={subtitle} />
            <Icon icon={ChevronRight} />
          </Touchable>
        );
      })}
    </View>
  );
}
