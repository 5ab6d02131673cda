import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, as listeners do. */
export const navigationRef = createNavigationContainerRef();
