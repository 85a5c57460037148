/** Permission is granted if `coordinates` are given. */
export const createFakeLocation = ({ coordinates = null }) => {
  const location = {
    coordinates,
    permission: coordinates ? 'granted' : 'requestable',
    getPermission: async () => location.permission,
    requestPermission: jest.fn(async () => location.permission),
    getCoordinates: async () => location.coordinates,
  };
  return location;
};

export const createFakeLocale = ({ regionCode = 'FR', timeZone = 'UTC' }) => ({
  getRegionCode: () => regionCode,
  getTimeZone: () => timeZone,
  getLanguageTag: () => 'en-GB',
});
