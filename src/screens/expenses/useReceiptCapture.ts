import { onlineManager } from '@tanstack/react-query';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';

import { readReceiptFile } from '@/api/expenses.api';
import type { ReceiptReading } from '@/api/generated';
import { useServices } from '@/services';
import { useUserId } from '@/store/auth.store';
import { saveReceiptFile } from '@/store/receiptFiles';

import type { Receipt } from './expenseFormValues';
import { downscalePhoto, type PhotoSource, pickReceiptPhoto } from './pickReceiptPhoto';

/** Covers the upload and every retry. */
export const OCR_TIMEOUT_MS = 20_000;

interface ReceiptCaptureOptions {
  onChange: (receipt: Receipt | null) => void;
  onRead: (reading: ReceiptReading) => void;
}

export interface ReceiptCapture {
  ocrStatus: 'idle' | 'reading' | 'read' | 'failed' | 'offline';
  pickerError: 'cameraDenied' | 'pickFailed' | undefined;
  pickPhoto: (source: PhotoSource) => Promise<void>;
  removePhoto: () => void;
  skipReading: () => void;
}

export function useReceiptCapture({ onChange, onRead }: ReceiptCaptureOptions): ReceiptCapture {
  const { files } = useServices();
  const userId = useUserId();
  const [ocrStatus, setOcrStatus] = useState<ReceiptCapture['ocrStatus']>('idle');
  const [pickerError, setPickerError] = useState<ReceiptCapture['pickerError']>();
  const currentRequest = useRef<AbortController>(undefined);

  useEffect(() => () => currentRequest.current?.abort(), []);

  function skipReading(): void {
    currentRequest.current?.abort();
    currentRequest.current = undefined;
    setOcrStatus('idle');
  }

  async function readPhoto(path: string): Promise<void> {
    skipReading();
    if (!onlineManager.isOnline()) {
      setOcrStatus('offline');
      return;
    }
    const request = new AbortController();
    currentRequest.current = request;
    setOcrStatus('reading');
    const timer = setTimeout(() => request.abort(), OCR_TIMEOUT_MS);
    const reading = await readReceiptFile(files, path, request.signal).catch(() => null);
    clearTimeout(timer);
    if (currentRequest.current !== request) {
      return;
    }
    if (reading?.amount || reading?.merchant) {
      onRead(reading);
      setOcrStatus('read');
    } else {
      setOcrStatus('failed');
    }
  }

  async function storePhoto(originalUri: string): Promise<string> {
    const downscaledUri = await downscalePhoto(originalUri);
    const path = await saveReceiptFile(files, userId, downscaledUri);
    // These copies would outlive the expense, and the deletion of the account.
    await Promise.allSettled(
      [originalUri, downscaledUri].map((uri) => files.deleteCachedFile(uri)),
    );
    return path;
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setPickerError(undefined);
    try {
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        setPickerError('cameraDenied');
        return;
      }
      const uri = await pickReceiptPhoto(source);
      if (uri) {
        const path = await storePhoto(uri);
        onChange({ location: 'phone', path });
        void readPhoto(path);
      }
    } catch {
      setPickerError('pickFailed');
    }
  }

  function removePhoto(): void {
    skipReading();
    onChange(null);
  }

  return { ocrStatus, pickerError, pickPhoto, removePhoto, skipReading };
}
