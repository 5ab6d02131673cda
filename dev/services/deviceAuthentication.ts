import type { DeviceAuthenticationService } from '@/services/deviceAuthentication';

import { showStandInPrompt } from '../StandInPrompt';

export const promptDeviceAuthenticationService: DeviceAuthenticationService = {
  async authenticate(prompt) {
    const index = await showStandInPrompt({
      title: prompt,
      message: 'A phone asks for a fingerprint, face or passcode here.',
      choices: [{ title: 'Use test fingerprint', icon: 'finger-print' }],
    });
    return index === null ? 'cancelled' : 'confirmed';
  },
};
