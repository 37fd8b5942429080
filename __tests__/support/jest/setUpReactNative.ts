import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
// The Firestore emulator occasionally corrupts a gRPC listen stream (firebase/firebase-tools#8654). The client
// reports RESOURCE_EXHAUSTED and reconnects after its maximum backoff, which is up to 90 s.
configure({asyncUtilTimeout: 120_000});
