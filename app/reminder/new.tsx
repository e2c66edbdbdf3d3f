export { NewReminderScreen as default } from '@/components/editor/NewReminderScreen';
