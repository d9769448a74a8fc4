export { CATEGORY_ICONS } from './category-icons';
export { calculatePaidFils } from './expense-amounts';
export { ExpenseEditorScreen } from './expense-editor-screen';
export { ExpensesScreen } from './expenses-screen';
