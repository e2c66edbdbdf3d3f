import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ListCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { formatBackupError } from '@/lib/i18n/format-reminder';
import { joinSpokenPhrases } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/state/hooks';

import { useBackup, type BackupStatus } from './use-backup';

const OPERATIONS = [
  { operation: 'save', icon: Upload },
  { operation: 'restore', icon: Download },
  { operation: 'export', icon: CalendarArrowUp },
] as const;

function StatusNotice({ status }: { status: BackupStatus }) {
  const locale = useLocale();
  const { t } = locale;

  if (status.type === 'restored') {
    return (
      <Notice isAnnounced icon={CircleCheck} body={t('backup.restored', status.plan.counts)} />
    );
  }
  if (status.type === 'failed') {
    return (
      <Notice isAnnounced icon={CircleAlert} tone="error" body={t(`backup.${status.reason}`)} />
    );
  }
  if (status.type !== 'rejected') return null;
  return (
    <Notice
      isAnnounced
      icon={CircleAlert}
      tone="error"
      title={t('backup.nothingChanged')}
      body={formatBackupError(locale, status.error)}
    />
  );
}

export function BackupScreen() {
  const { t } = useLocale();
  const { status, startOperation, applyRestore, cancelRestore } = useBackup();
  const scrollRef = useRef<ScrollView>(null);

  // With large text the notice can be above the visible part of the page.
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0 }), [status]);

  return (
    <StackScreen title={t('backup.title')} scrollRef={scrollRef}>
      <StatusNotice status={status} />
      <ListCard>
        {OPERATIONS.map(({ operation, icon }) => {
          const title = t(`backup.${operation}Title`);
          const body = t(`backup.${operation}Body`);
          const trailing =
            status.type === 'busy' && status.operation === operation ? (
              <ActivityIndicator aria-hidden size={16} />
            ) : (
              <Icon icon={ChevronRight} color="onSurfaceVariant" size={16} />
            );
          return (
            <Touchable
              key={operation}
              aria-label={joinSpokenPhrases(title, body)}
              disabled={status.type === 'busy'}
              onPress={() => startOperation(operation)}
            >
              <InfoRow icon={icon} title={title} body={body} trailing={trailing} />
            </Touchable>
          );
        })}
      </ListCard>
      {status.type === 'previewing' && (
        <ConfirmDialog
          title={t('backup.previewTitle', { count: status.plan.counts.total })}
          body={t('backup.previewBody', status.plan.counts)}
          confirmLabel={t('backup.restore')}
          onConfirm={() => applyRestore(status.plan)}
          onCancel={cancelRestore}
        />
      )}
    </StackScreen>
  );
}
