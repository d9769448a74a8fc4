export { ExpenseEditorScreen } from './expense-editor-screen';
export { ExpensesScreen } from './expenses-screen';
