export { SecurityTab as default } from '@/components/security/SecurityTab';
