import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const usePushPromptStore = create<{ isDismissed: boolean }>()(
  persist(() => ({ isDismissed: false as boolean }), {
    name: 'pushPrompt',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function dismissPushPrompt(): void {
  usePushPromptStore.setState({ isDismissed: true });
}
