import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { PdfViewProps } from '@/services/pdfViewer';
import { setAuthSession } from '@/store/auth.store';
import { createFakeServices } from '@/testing/fakes';
import { buildContract, CONTRACT_ID } from '@/testing/fixtures/contracts';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const DOCUMENT_PATH = `/contracts/${CONTRACT_ID}/document`;

function FailingPdfView({ onError }: PdfViewProps) {
  useEffect(() => onError(new Error('File is not in PDF format')), [onError]);
  return null;
}

async function openDocument(services = createFakeServices()) {
  mockEndpoint('get', '/contracts', [buildContract()]);
  await renderApp({ link: `contracts/${CONTRACT_ID}`, services });
  await pressButton(/Contract document/);
  return services;
}

it('opens a downloaded contract offline without another request', async () => {
  const requests = mockEndpoint('get', DOCUMENT_PATH, '%PDF');
  await openDocument();
  await screen.findByRole('document');
  await pressButton('Back');
  setOnline(false);

  await pressButton(/Contract document/);

  expect(await screen.findByRole('document')).toBeVisible();
  expect(requests).toHaveLength(1);
});

it('deletes downloaded files when the session ends', async () => {
  mockEndpoint('get', DOCUMENT_PATH, '%PDF');
  const { files } = await openDocument();
  await screen.findByRole('document');
  const [path = ''] = jest.mocked(files.saveFile).mock.lastCall ?? [];
  expect(await files.getFileUri(path)).not.toBeNull();

  await act(async () => setAuthSession(null));

  expect(await files.getFileUri(path)).toBeNull();
});

it('shares the downloaded file', async () => {
  mockEndpoint('get', DOCUMENT_PATH, '%PDF');
  const { files } = await openDocument();

  await pressButton('Share');

  expect(files.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/contract-2025-03-03\.pdf$/),
    'application/pdf',
  );
});

it('shows the reason of a refused download', async () => {
  mockRefusal('get', DOCUMENT_PATH, { reason: 'That was too many attempts.' }, 429);

  await openDocument();

  expect(await screen.findByText('That was too many attempts.')).toBeVisible();
});

it('downloads a file again after the viewer rejects it', async () => {
  const requests = mockEndpoint('get', DOCUMENT_PATH, '%PDF');
  await openDocument({ ...createFakeServices(), pdfViewer: { View: FailingPdfView } });

  await pressButton('Try again');

  await waitFor(() => expect(requests).toHaveLength(2));
});
