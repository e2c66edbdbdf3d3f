import type { Option } from '@/components/ui/option';
import { getTownName } from '@/lib/i18n/format-place';
import type { Locale } from '@/lib/i18n/locale';
import type { Town } from '@/lib/places/towns';

/** Each option's value is the name that `getTownPlace` takes. */
export function buildTownOptions(locale: Locale, towns: Town[]): Option<string>[] {
  return towns.map((town) => ({ value: town.name, label: getTownName(locale, town) }));
}
