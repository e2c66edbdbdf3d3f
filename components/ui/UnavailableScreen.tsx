import { router } from 'expo-router';

import { CanoeIllustration } from '@/components/art/illustrations';
import { useLocale } from '@/lib/state/hooks';

import { EmptyState } from './EmptyState';
import { StackScreen } from './Screen';

interface UnavailableScreenProps {
  title: string;
  body: string;
  fallbackRoute?: '/' | '/reminders';
}

/** Replaces a route that cannot show what it was asked for. */
export function UnavailableScreen({ title, body, fallbackRoute = '/' }: UnavailableScreenProps) {
  const { t } = useLocale();
  const label = t(fallbackRoute === '/' ? 'common.goToToday' : 'reminders.openList');
  return (
    <StackScreen title={t('common.appName')}>
      <EmptyState
        illustration={<CanoeIllustration />}
        title={title}
        body={body}
        action={{ label, onPress: () => router.dismissTo(fallbackRoute) }}
      />
    </StackScreen>
  );
}
