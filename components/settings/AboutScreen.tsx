import Heart from 'lucide-react-native/icons/heart';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Telescope from 'lucide-react-native/icons/telescope';

import { HeroPanel } from '@/components/art/HeroPanel';
import { ListCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { StackScreen } from '@/components/ui/Screen';
import { ME_MONTH } from '@/lib/calendar/numbering';
import { useLocale } from '@/lib/state/hooks';
import { version } from '@/package.json';

const TOPICS = [
  { topic: 'privacy', icon: ShieldCheck },
  { topic: 'method', icon: Telescope },
  { topic: 'difference', icon: Scale },
  { topic: 'credits', icon: Heart },
] as const;

export function AboutScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('about.title')}>
      <HeroPanel
        meMonth={ME_MONTH.dhanu}
        eyebrow={t('about.version', { version })}
        title={t('common.appName')}
        lines={[t('about.tagline')]}
      />
      <ListCard>
        {TOPICS.map(({ topic, icon }) => (
          <InfoRow
            key={topic}
            icon={icon}
            title={t(`about.${topic}Title`)}
            body={t(`about.${topic}Body`)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
