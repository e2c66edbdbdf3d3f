import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { ChipField } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { buildOptions } from '@/components/ui/option';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatPlaceName } from '@/lib/i18n/format-place';
import { isIndianTimeZone } from '@/lib/places/place';
import { DATE_BASES, OCCURRENCE_CHOICES, isIntervalType } from '@/lib/reminders/reminder';
import { useLocale, useSetting } from '@/lib/state/hooks';

import type { RuleFieldProps } from './rule-field-props';

export function MoreOptions({ rule, onChange }: RuleFieldProps) {
  const locale = useLocale();
  const { t } = locale;
  const place = useSetting('place');
  const isLocalBasis = rule.dateBasis === 'local';
  const [isExpanded, setIsExpanded] = useState(
    isLocalBasis || rule.occurrenceChoice !== 'customary',
  );
  if (!isIntervalType(rule.type)) return null;

  return (
    <>
      <Touchable
        aria-label={t('editor.moreOptions')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-1 flex-row items-center justify-between gap-2"
      >
        <Text weight="semibold" color="primary">
          {t('editor.moreOptions')}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <ChipField
          label={t('editor.occurrenceChoice')}
          value={rule.occurrenceChoice}
          options={buildOptions(OCCURRENCE_CHOICES, (choice) => t(`occurrenceChoice.${choice}`))}
          onChange={(occurrenceChoice) => onChange({ occurrenceChoice })}
        />
      )}
      {isExpanded && (isLocalBasis || !isIndianTimeZone(place.timeZone)) && (
        <ChipField
          label={t('editor.dateBasis')}
          value={rule.dateBasis}
          options={buildOptions(DATE_BASES, (dateBasis) =>
            dateBasis === 'kerala' ? t('region.kerala') : formatPlaceName(locale, place),
          )}
          onChange={(dateBasis) => onChange({ dateBasis })}
        />
      )}
    </>
  );
}
