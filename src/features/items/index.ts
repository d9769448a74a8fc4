export { ItemEditorScreen } from './item-editor-screen';
export { getItemSearchText, ItemRow } from './item-row';
export { ItemsScreen } from './items-screen';
