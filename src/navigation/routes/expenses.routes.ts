import { ExpenseDetailScreen } from '@/screens/expenses/ExpenseDetailScreen';
import { ExpenseFormScreen } from '@/screens/expenses/ExpenseFormScreen';
import { ExpensesScreen } from '@/screens/expenses/ExpensesScreen';

export const expensesTab = { Expenses: { screen: ExpensesScreen, linking: 'expenses' } };

export const expensesScreens = {
  ExpenseForm: { screen: ExpenseFormScreen },
  ExpenseDetail: { screen: ExpenseDetailScreen, linking: 'expenses/:expenseId' },
};
