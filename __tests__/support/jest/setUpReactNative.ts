import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
// A first call starts a function's process in the emulator, which takes seconds on a busy machine.
configure({asyncUtilTimeout: 30_000});
