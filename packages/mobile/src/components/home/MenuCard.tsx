// A bordered card that opens another screen.
import { StyleSheet } from 'react-native';
import Card from '../Card';
import Icon, { type IconName } from '../Icon';
import IconTile from '../IconTile';
import TitledText from '../TitledText';
import Touchable from '../Touchable';

interface MenuCardProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

export default function MenuCard({
  icon,
  title,
  detail,
  onPress,
}: MenuCardProps) {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <IconTile name={icon} size={44} />
        <TitledText title={title} detail={detail} />
        <Icon name="forward" color="secondaryText" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
