// The count of saved sessions, and a notice of any that cannot be read.
import { StyleSheet } from 'react-native';
import { formatCount, formatInteger } from '@gapwise/shared/session/format';
import { useHistory } from '../../context/AppContext';
import AppText from '../AppText';
import Notice from '../Notice';
import Row from '../Row';
import Touchable from '../Touchable';

interface SessionCounterProps {
  count: number;
  onShowList?(): void;
}

export default function SessionCounter({
  count,
  onShowList,
}: SessionCounterProps) {
  const unreadableCount = useHistory(state => state.unreadableCount);
  const loadHistory = useHistory(state => state.loadHistory);
  return (
    <>
      <Row>
        <Row accessible gap="sm" style={styles.counter}>
          <AppText variant="largeFigure" testID="session-count">
            {formatInteger(count)}
          </AppText>
          <AppText variant="row" color="secondaryText">
            {count === 1 ? 'saved session' : 'saved sessions'}
          </AppText>
        </Row>
        {onShowList && (
          <Touchable style={styles.link} onPress={onShowList}>
            <AppText variant="strong" color="accentText">
              See list
            </AppText>
          </Touchable>
        )}
      </Row>
      {unreadableCount > 0 && (
        <Notice
          isError
          message={`Left out: ${formatCount(unreadableCount, 'session')} that could not be read.`}
          onAction={loadHistory}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1, flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
  link: { justifyContent: 'center' },
});
