import { sendRequest } from '@/api/httpClient';
import { Avatar } from '@/components/ui/Avatar';
import type { GoogleSignInService } from '@/services/googleSignIn';

import { showStandInPrompt } from '../StandInPrompt';

interface TestLogin {
  idToken: string;
  fullName: string;
  description: string;
}

export const testLoginService: GoogleSignInService = {
  async requestIdToken() {
    const logins = await sendRequest<TestLogin[]>({ url: '/dev/workers' });
    const index = await showStandInPrompt({
      title: 'Choose a test login',
      message: 'In development, this list stands in for Google.',
      choices: logins.map(({ fullName, description }) => ({
        title: fullName,
        subtitle: description,
        leading: <Avatar name={fullName} />,
      })),
    });
    return index === null ? null : (logins[index]?.idToken ?? null);
  },
};
