import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { http, HttpResponse } from 'msw';

import { getReceiptDirectory } from '@/store/receiptFiles';
import { createDeferred } from '@/testing/deferred';
import { USER_ID } from '@/testing/fixtures/activity';
import { buildContract, buildOffer, CONTRACT_ID } from '@/testing/fixtures/contracts';
import { buildExpense, buildReading } from '@/testing/fixtures/expenses';
import { fillField, pressButton, selectOption } from '@/testing/interactions';
import { API_URL, mockEndpoint, mockRefusal, mockServer } from '@/testing/mockServer';
import { renderApp, setOnline, unmountApp } from '@/testing/renderApp';

import { OCR_TIMEOUT_MS } from './useReceiptCapture';

const mockResize = jest.fn();

jest.useFakeTimers({ advanceTimers: true });
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        width: 3000,
        height: 4000,
        release: jest.fn(),
        saveAsync: async () => ({ uri: 'file:///cache/downscaled.jpg' }),
      }),
    }),
  },
}));

beforeEach(() => {
  const assets = [{ uri: 'file:///cache/photo.heic', width: 3000, height: 4000 }];
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  setCameraPermission(true);
  mockEndpoint('post', '/ocr', buildReading());
  mockEndpoint('get', '/expenses/expense-1', buildExpense());
});

function setCameraPermission(granted: boolean) {
  const response = { granted } as ImagePicker.CameraPermissionResponse;
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(response);
}

/** Returns the function that lets /ocr respond. */
function mockSlowOcr() {
  const response = createDeferred<Response>();
  mockServer.use(http.post(`${API_URL}/ocr`, () => response.promise));
  return () => response.resolve(HttpResponse.json(buildReading()));
}

async function openForm() {
  const services = await renderApp({ link: 'expenses' });
  await pressButton('New expense');
  await screen.findByLabelText('Merchant');
  return services;
}

async function fillForm(amount = '12.40') {
  await fillField('Merchant', 'Café Lumen');
  await fillField('Amount', amount);
}

describe('the receipt', () => {
  it('fills the form', async () => {
    await openForm();

    await pressButton('Take a photo');

    expect(await screen.findByDisplayValue('Café Lumen')).toBeVisible();
    expect(screen.getByText('About $15.70 at today’s rate')).toBeVisible();
  });

  it('is downscaled to 3 megapixels', async () => {
    await openForm();

    await pressButton('Choose a photo');

    await screen.findByDisplayValue('Café Lumen');
    expect(mockResize).toHaveBeenCalledWith({ width: 1500 });
  });

  it('leaves no copy in the cache directory', async () => {
    const { files } = await openForm();

    await pressButton('Choose a photo');

    await screen.findByDisplayValue('Café Lumen');
    expect(files.deleteCachedFile).toHaveBeenCalledWith('file:///cache/photo.heic');
    expect(files.deleteCachedFile).toHaveBeenCalledWith('file:///cache/downscaled.jpg');
  });

  it('can come from the library when the camera is denied', async () => {
    setCameraPermission(false);
    await openForm();

    await pressButton('Take a photo');
    await pressButton('Open photo library');

    expect(await screen.findByDisplayValue('Café Lumen')).toBeVisible();
  });

  it('does not overwrite what was typed while it was read', async () => {
    const sendOcrResponse = mockSlowOcr();
    await openForm();
    await pressButton('Take a photo');
    await fillField('Amount', '15');

    sendOcrResponse();

    await screen.findByDisplayValue('Café Lumen');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('15');
  });

  it('stays attached when reading is skipped', async () => {
    mockSlowOcr();
    await openForm();
    await pressButton('Take a photo');

    await pressButton('Skip and type it in');

    expect(screen.getByText('Receipt attached')).toBeVisible();
  });

  it('leaves the form empty after the OCR timeout', async () => {
    mockSlowOcr();
    await openForm();
    await pressButton('Take a photo');
    await screen.findByText('Reading your receipt…');

    await act(async () => jest.advanceTimersByTime(OCR_TIMEOUT_MS));

    expect(await screen.findByText(/We couldn’t read it/)).toBeVisible();
  });

  it('is deleted when the form is discarded', async () => {
    const { files } = await openForm();
    await pressButton('Take a photo');
    await screen.findByDisplayValue('Café Lumen');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(async () =>
      expect(await files.listFiles(getReceiptDirectory(USER_ID))).toEqual([]),
    );
  });
});

describe('submission', () => {
  it('sends a decimal comma as a point, with the only contract', async () => {
    const requests = mockEndpoint('post', '/expenses', buildExpense(), 201);
    await openForm();
    await fillForm('12,40');

    await pressButton('Submit');

    expect(await screen.findByLabelText('USD equivalent: $15.70')).toBeVisible();
    expect(requests).toMatchObject([{ body: { amount: '12.40', contractId: CONTRACT_ID } }]);
  });

  it('sends the chosen one of two contracts', async () => {
    const requests = mockEndpoint('post', '/expenses', buildExpense(), 201);
    mockEndpoint('get', '/contracts', [
      buildContract(),
      buildContract({ id: 'contract-2', employerName: 'Atlas' }),
    ]);
    await openForm();
    await fillForm();

    await selectOption('Contract', /Atlas/);
    await pressButton('Submit');

    await screen.findByText('Expense submitted');
    expect(requests).toMatchObject([{ body: { contractId: 'contract-2' } }]);
  });

  it('does not queue an incomplete expense', async () => {
    await openForm();
    setOnline(false);

    await pressButton('Save and send when online');

    expect(await screen.findByText('Enter who you paid.')).toBeVisible();
  });

  it('keeps the input after a refusal', async () => {
    mockRefusal('post', '/expenses', { reason: 'You have 500 unpaid expenses.' });
    await openForm();
    await fillForm();

    await pressButton('Submit');

    await screen.findByRole('alert', { name: 'You have 500 unpaid expenses.' });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.40');
  });

  it('warns of an expense with the same date, amount and currency', async () => {
    mockEndpoint('get', '/expenses/unreimbursed', [buildExpense()]);
    await openForm();

    await fillForm('12.4');

    expect(await screen.findByText(/same date, amount and currency/)).toBeVisible();
  });

  it('sends an offline expense after a restart, with the copy of its photo', async () => {
    const requests = mockEndpoint('post', '/expenses', buildExpense(), 201);
    const services = await openForm();
    setOnline(false);
    await pressButton('Take a photo');
    await fillForm();
    await pressButton('Save and send when online');
    await screen.findByText('Waiting to send');
    unmountApp();

    setOnline(true);
    await renderApp({ services });

    await screen.findByText('Expense submitted');
    expect(requests).toMatchObject([{ body: { receipt: expect.stringContaining('/documents/') } }]);
  });

  it('keeps an incomplete draft across a restart', async () => {
    await openForm();
    await fillField('Amount', '12.');
    await pressButton('Save draft');
    await screen.findByText('Drafts');
    unmountApp();

    await renderApp({ link: 'expenses' });
    await pressButton(/Untitled expense/);

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12.');
  });

  it('requires a signed contract', async () => {
    mockEndpoint('get', '/contracts', [buildOffer()]);
    await renderApp({ link: 'expenses' });

    await pressButton('New expense');

    expect(await screen.findByText('Sign your contract first')).toBeVisible();
  });
});
