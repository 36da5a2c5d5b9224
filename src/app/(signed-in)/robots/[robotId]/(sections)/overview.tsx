export { Dashboard as default } from '@/components/robot/Dashboard';
