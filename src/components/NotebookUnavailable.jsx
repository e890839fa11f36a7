import { ActivityIndicator, StyleSheet } from 'react-native';
import { TEXT } from '../constants/text';
import { usePalette } from '../theme/palette';
import { Message } from './Message';

/** Stands in for the records while they load, or says why they did not. */
export function NotebookUnavailable({ problem }) {
  const { accent } = usePalette();
  return problem ? (
    <Message isAlert {...TEXT.storage[problem]} />
  ) : (
    <ActivityIndicator
      aria-label={TEXT.storage.opening}
      size="large"
      color={accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { marginVertical: 48 } });
