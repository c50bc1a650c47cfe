// Says when the environment was last scanned.
import { StyleSheet } from 'react-native';
import { useScanStatus } from '../../hooks/useScanStatus';
import Hint from '../Hint';
import Icon from '../Icon';
import Row from '../Row';

export default function ScanStatusLine() {
  const status = useScanStatus();
  return (
    <Row gap="sm" style={styles.line}>
      <Icon name="scan" color="secondaryText" size={18} />
      <Hint style={styles.text}>{status}</Hint>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', minHeight: 24 },
  text: { flexShrink: 1 },
});
