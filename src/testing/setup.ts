import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());

// The library's own cleanup yields to the event loop first, where a due timer would update the
// mounted app outside act(). The "pure" entry point registers no hook, so this one runs before it.
afterEach(cleanupAsync);
