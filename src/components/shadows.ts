import {StyleSheet} from 'react-native';

export const SHADOWS = StyleSheet.create({
  floating: {boxShadow: '0 8px 20px rgba(30, 27, 75, 0.28)'},
  raised: {boxShadow: '0 8px 24px rgba(2, 6, 23, 0.14)'},
});
