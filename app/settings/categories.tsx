export { CategoryEditorScreen as default } from '../../ui/categories/CategoryEditorScreen';
