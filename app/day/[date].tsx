export { DayDetailScreen as default } from '@/components/day/DayDetailScreen';
