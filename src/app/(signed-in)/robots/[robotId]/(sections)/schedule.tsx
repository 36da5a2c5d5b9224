export { ScheduleTab as default } from '@/components/schedule/ScheduleTab';
