import AsyncStorage from '@react-native-async-storage/async-storage';

// No timer of one test's store or toast may fire into the next test.
beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
