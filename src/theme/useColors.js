import { useTheme } from 'react-native-paper';

export function useColors() {
  return useTheme().colors;
}
