export { CheckAlertsScreen as default } from '@/components/settings/CheckAlertsScreen';
