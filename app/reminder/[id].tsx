export { EditReminderScreen as default } from '@/components/editor/EditReminderScreen';
