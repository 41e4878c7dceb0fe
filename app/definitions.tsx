export { DefinitionsScreen as default } from '@/screens/definitions/DefinitionsScreen';
