export { DefinitionFormScreen as default } from '@/screens/definition-form/DefinitionFormScreen';
