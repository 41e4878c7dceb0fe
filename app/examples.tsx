export { ExamplesScreen as default } from '@/screens/examples/ExamplesScreen';
