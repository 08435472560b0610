import type { Geolocation } from '../../../src/platform/platform';

export const geolocation: Geolocation = {
  getPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: 10_000 },
      );
    }),
};
