// A third-party work, which expands to the full text of its licence.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import Hint from '../Hint';
import Icon from '../Icon';
import ListRow from '../ListRow';

interface LicenceRowProps {
  title: string;
  detail: string;
  paragraphs: string[];
}

export default function LicenceRow({
  title,
  detail,
  paragraphs,
}: LicenceRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        detail={detail}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'down' : 'forward'}
            color="secondaryText"
            size={18}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Hint style={styles.text}>{paragraphs.join('\n\n')}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: SPACE.md } });
