import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** A line beside a button: what it will do, or what it is doing. */
export function StatusLine({ children }) {
  return (
    <AppText variant="small" tone="softInk" style={styles.line}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center' } });
