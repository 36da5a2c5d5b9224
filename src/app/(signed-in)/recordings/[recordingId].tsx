export { ReviewScreen as default } from '@/components/mapping/ReviewScreen';
