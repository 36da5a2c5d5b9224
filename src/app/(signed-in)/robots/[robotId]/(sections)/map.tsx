export { MapTab as default } from '@/components/zones/MapTab';
