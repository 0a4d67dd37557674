/** The native side of react-native-maps. React Native's Jest preset renders its views as plain elements. */
export const nativeMap = {
  /** The region of each `animateToRegion` command. */
  targetRegions: [],
  getMapBoundaries: jest.fn(),
  reset() {
    nativeMap.targetRegions = [];
    nativeMap.getMapBoundaries.mockReset();
  },
  dispatchCommand(_view, commandName, commandArguments) {
    if (commandName === 'animateToRegion') nativeMap.targetRegions.push(JSON.parse(commandArguments[0]));
  },
};
