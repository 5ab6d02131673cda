import { PayslipScreen } from '@/screens/documents/PayslipScreen';
import { PayslipsScreen } from '@/screens/documents/PayslipsScreen';
import { ProofOfIncomeScreen } from '@/screens/documents/ProofOfIncomeScreen';
import { StatementsScreen } from '@/screens/documents/StatementsScreen';

export const documentsScreens = {
  Payslips: { screen: PayslipsScreen, linking: 'payslips' },
  Payslip: { screen: PayslipScreen, linking: 'payslips/:payslipId' },
  Statements: { screen: StatementsScreen, linking: 'statements' },
  ProofOfIncome: { screen: ProofOfIncomeScreen, linking: 'proof-of-income' },
};
