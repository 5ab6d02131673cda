import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { DEVICE_SECRET_KEY } from '@/store/auth.store';

import { ApiError, CancellationError } from './errors';
import { createStepUpToken } from './generated';

/** Returns a function that asks for device authentication and resolves to a step-up token. */
export function useStepUp(): (prompt: string) => Promise<string> {
  const { t } = useTranslation();
  const { deviceAuthentication, secureStorage } = useServices();

  return async (prompt) => {
    const result = await deviceAuthentication.authenticate(prompt);
    if (result === 'cancelled') {
      throw new CancellationError();
    }
    if (result !== 'confirmed') {
      throw new ApiError({
        code: 'device_authentication',
        reason: t(`deviceAuthentication.${result}`),
      });
    }
    const deviceSecret = (await secureStorage.getItem(DEVICE_SECRET_KEY)) ?? '';
    const { stepUpToken } = await createStepUpToken({ deviceSecret });
    return stepUpToken;
  };
}
