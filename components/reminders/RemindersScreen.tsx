import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { BellIllustration } from '@/components/art/illustrations';
import { openNewReminder } from '@/components/navigation';
import { CardSegment, type SegmentPosition } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { usePageStyle } from '@/components/ui/layout';
import { Page, TabTitle } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import { useRowLimit } from '@/components/ui/use-row-limit';
import { createUpcomingLister, type UpcomingReminder } from '@/lib/reminders/agenda';
import type { Reminder } from '@/lib/reminders/reminder';
import { useAgendaSource, useLocale, useToday } from '@/lib/state/hooks';

import { AlertsOffBanner } from './AlertsOffBanner';
import { DeleteReminderDialog } from './DeleteReminderDialog';
import { NextReminderCard } from './NextReminderCard';
import { ReminderRow } from './ReminderRow';
import { SwipeToDelete } from './SwipeToDelete';

interface ReminderListItemProps extends UpcomingReminder, SegmentPosition {
  onDelete(reminder: Reminder): void;
}

function ReminderListItem({
  reminder,
  nextDate,
  isFirst,
  isLast,
  onDelete,
}: ReminderListItemProps) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete onDelete={() => onDelete(reminder)}>
        <ReminderRow reminder={reminder} nextDate={nextDate} />
      </SwipeToDelete>
    </CardSegment>
  );
}

export function RemindersScreen() {
  const { t } = useLocale();
  const pageStyle = usePageStyle('tabBarAndButton');
  const { calendar, place, reminders } = useAgendaSource();
  const today = useToday();
  const listUpcoming = useMemo(
    () => createUpcomingLister(calendar, place, today),
    [calendar, place, today],
  );
  const rows = listUpcoming(reminders);
  const { rowLimit, handleScroll } = useRowLimit(rows.length);
  const [reminderToDelete, setReminderToDelete] = useState<Reminder | null>(null);
  const addAction = { label: t('reminders.add'), icon: Plus, onPress: openNewReminder };

  if (rows.length === 0) {
    return (
      <Page overlay="tabBar">
        <TabTitle title={t('tabs.reminders')} />
        <EmptyState
          illustration={<BellIllustration />}
          title={t('reminders.emptyTitle')}
          body={t('reminders.emptyBody')}
          action={addAction}
        />
      </Page>
    );
  }

  const nextRow = rows.find(({ reminder }) => reminder.enabled);
  const header = (
    <View className="gap-3">
      <TabTitle title={t('tabs.reminders')} />
      <AlertsOffBanner />
      {nextRow?.nextDate && (
        <NextReminderCard reminder={nextRow.reminder} date={nextRow.nextDate} />
      )}
      <SectionTitle title={t('reminders.all')} />
    </View>
  );

  return (
    <View className="flex-1">
      <FlashList
        data={rows.slice(0, rowLimit)}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={({ item, index }) => (
          <ReminderListItem
            {...item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onDelete={setReminderToDelete}
          />
        )}
        ListHeaderComponent={header}
        onScroll={handleScroll}
        contentContainerStyle={pageStyle}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <FloatingButton hasTabBar {...addAction} />
      {reminderToDelete && (
        <DeleteReminderDialog
          reminder={reminderToDelete}
          onClose={() => setReminderToDelete(null)}
        />
      )}
    </View>
  );
}
