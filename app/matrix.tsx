export { MatrixEditorScreen as default } from '@/screens/matrix-editor/MatrixEditorScreen';
