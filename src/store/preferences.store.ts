import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UserThemePref } from '@/api/generated';

interface Preferences {
  themePref: UserThemePref;
  isBalanceHidden: boolean;
  isPushPromptDismissed: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  themePref: 'system',
  isBalanceHidden: false,
  isPushPromptDismissed: false,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setThemePref(themePref: UserThemePref): void {
  usePreferencesStore.setState({ themePref });
}

export function toggleBalanceVisibility(): void {
  usePreferencesStore.setState((state) => ({ isBalanceHidden: !state.isBalanceHidden }));
}

export function dismissPushPrompt(): void {
  usePreferencesStore.setState({ isPushPromptDismissed: true });
}
