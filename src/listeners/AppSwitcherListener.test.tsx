import { render } from '@testing-library/react-native';

import { ServicesContext } from '@/services';
import { createFakeServices } from '@/testing/fakes';

import { AppSwitcherListener } from './AppSwitcherListener';

it('hides the app in the app switcher while it is mounted', () => {
  const services = createFakeServices();

  render(
    <ServicesContext value={services}>
      <AppSwitcherListener />
    </ServicesContext>,
  );

  expect(services.screenCapture.hideInAppSwitcher).toHaveBeenCalledTimes(1);
  expect(services.screenCapture.showInAppSwitcher).not.toHaveBeenCalled();
});
