import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosResponseHeaders } from 'axios';
import { useState } from 'react';

import { useServices } from '@/services';
import { DOWNLOAD_DIRECTORY, type FileService } from '@/services/files';
import { getAuthSession } from '@/store/auth.store';

import { CancellationError } from './errors';
import { type RequestOptions, sendRequest } from './httpClient';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export const PDF_MIME_TYPE = 'application/pdf';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface DownloadSource {
  /** The API path. */
  path: string;
  params?: Record<string, string | number | undefined>;
  fileName: string;
  /** Defaults to PDF. */
  mimeType?: string;
  /** Identifies content that never changes, which is downloaded once and then read offline. */
  cacheKey?: string;
}

interface DownloadedFile {
  path: string;
  uri: string;
}

interface Download {
  query: UseQueryResult<DownloadedFile>;
  /** From 0 to 1. */
  progress: number;
  /** Discards the stored copy and downloads the file again. */
  restartDownload: () => Promise<void>;
}

/** Downloads a file to the phone when the component mounts. */
export function useDownload(source: DownloadSource): Download {
  const { files } = useServices();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['downloads', source],
    queryFn: ({ signal }) =>
      downloadFile(files, source, {
        signal,
        onDownloadProgress: (event) => setProgress(event.progress ?? 0),
      }),
    // A stored copy needs no network.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });

  async function restartDownload(): Promise<void> {
    setProgress(0);
    await files.deleteDirectory(getDirectoryPath(source));
    await query.refetch();
  }

  return { query, progress, restartDownload };
}

/** Downloads a file and opens the system's share sheet for it. */
export function useShareDownload({ stepUpPrompt }: { stepUpPrompt?: string } = {}): ApiMutation<
  void,
  DownloadSource
> {
  const { files } = useServices();
  return useApiMutation({
    request: async (source, options) => {
      const file = await downloadFile(files, source, options);
      await files.shareFile(file.path, source.mimeType ?? PDF_MIME_TYPE);
    },
    invalidates: [],
    stepUpPrompt,
  });
}

function getDirectoryPath({ cacheKey = 'latest' }: DownloadSource): string {
  return `${DOWNLOAD_DIRECTORY}/${cacheKey}`;
}

async function downloadFile(
  files: FileService,
  source: DownloadSource,
  options: RequestOptions,
): Promise<DownloadedFile> {
  const path = `${getDirectoryPath(source)}/${source.fileName}`;
  const storedUri = source.cacheKey && (await files.getFileUri(path));
  if (storedUri) {
    return { path, uri: storedUri };
  }

  const userId = getAuthSession()?.userId;
  // File.downloadFileAsync would bypass the retries, the 401 sign-out and the server's reason.
  const content = await sendRequest<ArrayBuffer>(
    {
      url: source.path,
      params: source.params,
      timeout: DOWNLOAD_TIMEOUT_MS,
      responseType: 'arraybuffer',
      transformResponse: decodeErrorBody,
    },
    options,
  );
  // A response that arrives after sign-out must not be left on the phone.
  if (getAuthSession()?.userId !== userId) {
    throw new CancellationError();
  }
  const uri = await files.saveFile(path, new Uint8Array(content), source.mimeType ?? PDF_MIME_TYPE);
  return { path, uri };
}

function decodeErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders, status = 0): unknown {
  const isErrorBody = status >= 400 && headers.hasContentType(/json/);
  return isErrorBody ? JSON.parse(new TextDecoder().decode(body)) : body;
}
