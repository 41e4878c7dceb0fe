export { ResultDetailScreen as default } from '@/screens/result-detail/ResultDetailScreen';
