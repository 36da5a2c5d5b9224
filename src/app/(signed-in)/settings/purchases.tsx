export { PurchasesScreen as default } from '@/components/settings/PurchasesScreen';
