export { StatisticsTab as default } from '@/components/statistics/StatisticsTab';
