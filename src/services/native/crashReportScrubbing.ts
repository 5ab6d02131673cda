/** Fields pass by allowlist, so one that a later SDK version adds is not sent. */
import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';

const FILTERED = '[Filtered]';

const EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
];
const CONTEXT_NAMES = ['app', 'os', 'react', 'react_native_context'];
const DEVICE_FIELDS = ['arch', 'family', 'free_memory', 'manufacturer', 'memory_size', 'model'];
const BREADCRUMB_FIELDS = ['category', 'level', 'timestamp', 'type'];
const BREADCRUMB_DATA_FIELDS = ['method', 'state', 'status_code'];
// Console and touch breadcrumbs are absent: they can hold anything that was logged or typed.
const BREADCRUMB_CATEGORIES = ['app.lifecycle', 'fetch', 'http', 'xhr'];

const SENSITIVE_PATTERNS = [
  // A serialized body, also a truncated one.
  /\{[\s\S]*/g,
  // Tokens, device secrets and wallet addresses.
  /\S{32,}/g,
  /\S+@\S+/g,
  // Card numbers in any grouping, expiry dates, security codes, PINs and account numbers.
  /\d(?:[\s./-]*\d){2,}/g,
];
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pickFields(event, EVENT_FIELDS),
    type: undefined,
    message: scrubText(event.message),
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    contexts: {
      ...pickFields(event.contexts ?? {}, CONTEXT_NAMES),
      device: pickFields(event.contexts?.device ?? {}, DEVICE_FIELDS),
    },
    // The breadcrumbs of the native SDK join an event without passing beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}

export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  if (!BREADCRUMB_CATEGORIES.includes(breadcrumb.category ?? '')) {
    return null;
  }
  const data = pickFields(breadcrumb.data ?? {}, BREADCRUMB_DATA_FIELDS);
  const url: unknown = breadcrumb.data?.url;
  if (typeof url === 'string') {
    data.url = url.replace(/[?#].*/, '').replace(UUID_PATTERN, ':id');
  }
  return { ...pickFields(breadcrumb, BREADCRUMB_FIELDS), data };
}

function scrubException(exception: Exception): Exception {
  return { ...exception, value: scrubText(exception.value) };
}

function scrubText(text: string | undefined): string | undefined {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result?.replace(pattern, FILTERED), text);
}

function pickFields<Source extends object>(source: Source, names: string[]): Partial<Source> {
  const entries = Object.entries(source).filter(([name]) => names.includes(name));
  return Object.fromEntries(entries) as Partial<Source>;
}
