/** Permission is granted if `coordinates` are given. */
export const createFakeLocation = ({ coordinates = null }) => {
  const location = {
    coordinates,
    permission: coordinates ? 'granted' : 'denied',
    getPermission: async () => location.permission,
    requestPermission: jest.fn(async () => location.permission),
    getCoordinates: async () => location.coordinates,
  };
  return location;
};

export const createFakeLocale = ({ regionCode = 'FR' }) => ({ getRegionCode: () => regionCode, getLanguageTag: () => 'en-GB' });
