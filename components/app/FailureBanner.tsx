import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import {
  useAppDispatch,
  useAppSelector,
  useLocale,
  useRuntime,
  useSetting,
} from '@/lib/state/hooks';
import { TASK_NAMES } from '@/lib/state/session-slice';
import { updateSettings } from '@/lib/state/settings-slice';

function useCurrentFailure(): { body: string; action: Action } | null {
  const { t } = useLocale();
  const { refreshAll } = useRuntime();
  const dispatch = useAppDispatch();
  const hasTaskFailed = useAppSelector((state) => state.session.hasTaskFailed);
  const unreadableKeys = useAppSelector((state) => state.session.unreadableKeys);
  const acknowledgedKeys = useSetting('acknowledgedUnreadableKeys');

  const failedTask = TASK_NAMES.find((name) => hasTaskFailed[name]);
  if (failedTask) {
    return {
      body: t(`failure.${failedTask}`),
      action: { label: t('common.tryAgain'), onPress: refreshAll },
    };
  }

  if (unreadableKeys.every((key) => acknowledgedKeys.includes(key))) return null;
  return {
    body: t('failure.unreadable', { count: unreadableKeys.length }),
    action: {
      label: t('common.ok'),
      onPress: () => dispatch(updateSettings({ acknowledgedUnreadableKeys: unreadableKeys })),
    },
  };
}

/** Shows the most important storage, alert or widget failure above every screen. */
export function FailureBanner() {
  const failure = useCurrentFailure();
  if (!failure) return null;
  return (
    <View className="w-full max-w-content self-center px-page pt-2">
      <Notice
        isAnnounced
        icon={TriangleAlert}
        tone="error"
        body={failure.body}
        actions={[failure.action]}
      />
    </View>
  );
}
