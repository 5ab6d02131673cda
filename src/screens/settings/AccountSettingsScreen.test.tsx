import { screen, waitFor } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';

import { saveOutboxItem } from '@/store/outbox.store';
import { buildUser } from '@/testing/fixtures/activity';
import { buildExpenseItem } from '@/testing/fixtures/expenses';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

let profileRequests;

beforeEach(() => {
  profileRequests = mockEndpoint('patch', '/me', buildUser());
});

describe('theme', () => {
  it('applies the choice to what the system draws', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp({ link: 'settings' });

    await pressControl('radio', 'Dark');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('saves the choice in the profile', async () => {
    await renderApp({ link: 'settings' });

    await pressControl('radio', 'Light');

    await waitFor(() => expect(profileRequests.at(-1)?.body).toEqual({ themePref: 'light' }));
  });
});

describe('profile', () => {
  it('saves a new name', async () => {
    await renderApp({ link: 'settings/profile' });
    await fillField('Full name', 'Nguyễn Thị Hoa');

    await pressButton('Save');

    expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
    expect(profileRequests[0].body).toEqual({ fullName: 'Nguyễn Thị Hoa', country: 'GB' });
  });

  it('requires a name', async () => {
    await renderApp({ link: 'settings/profile' });
    await fillField('Full name', '  ');

    await pressButton('Save');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    mockRefusal('patch', '/me', { reason: 'That didn’t work.' });
    await renderApp({ link: 'settings/profile' });
    await fillField('Full name', 'Amara Eze');

    await pressButton('Save');

    expect(await screen.findByText('That didn’t work.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Amara Eze');
  });
});

describe('help', () => {
  it('starts a message to the support address', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderApp({ link: 'settings/help' });

    await pressButton('Email support');

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('mailto:support@fernpay.example?'),
    );
  });

  it('names the support address when the phone has no mail app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));
    await renderApp({ link: 'settings/help' });

    await pressButton('Email support');

    expect(await screen.findByText(/Write to support@fernpay.example/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns of an unsent draft', async () => {
    await saveOutboxItem(buildExpenseItem({ status: 'draft' }));
    await renderApp({ link: 'settings' });

    await pressButton('Sign out');

    expect(await screen.findByText('You have 1 unsent draft.')).toBeOnTheScreen();
  });

  it('revokes the session after confirmation', async () => {
    const requests = mockEndpoint('delete', '/session', {});
    await renderApp({ link: 'settings' });
    await pressButton('Sign out');

    await pressButton('Sign out of this phone');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeVisible();
    expect(requests).toHaveLength(1);
  });
});
