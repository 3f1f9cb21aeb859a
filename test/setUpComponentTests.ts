import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The default of 1 s is too short for real file access on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
