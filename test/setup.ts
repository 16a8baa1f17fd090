import {configure} from '@testing-library/react-native';

// The first render of a screen compiles the React Native modules that it loads lazily.
configure({asyncUtilTimeout: 10_000});
