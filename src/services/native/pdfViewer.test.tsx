import '@/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { nativePdfViewerService as pdfViewer } from './pdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

it('shows the current page of a document with several pages', () => {
  render(<pdfViewer.View uri="file:///contract.pdf" title="Contract" onError={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(Pdf), 'pageChanged', 2, 5);

  expect(screen.getByText('2 of 5')).toBeVisible();
});
