/** The module of react-native-maps. React Native's Jest preset renders its native views as plain elements. */
export const nativeMap = {
  getMapBoundaries: jest.fn(),
  reset: () => nativeMap.getMapBoundaries.mockReset(),
};
