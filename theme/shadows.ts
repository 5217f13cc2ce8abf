import { StyleSheet } from 'react-native';

export const lift = StyleSheet.create({
  low: { boxShadow: '0 2px 8px rgba(30, 22, 19, 0.06)' },
  high: { boxShadow: '0 6px 20px rgba(30, 22, 19, 0.16)' },
});
