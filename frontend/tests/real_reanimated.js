/* global jest */
// Mapping the mock straight to the library would make it the mocked module itself, which is then empty.
module.exports = jest.requireActual("react-native-reanimated");
