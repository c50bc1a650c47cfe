// Explains why a camera screen cannot run, and offers the way out.
import { useNavigation } from '@react-navigation/native';
import Button from '../Button';
import EmptyState from '../EmptyState';
import type { IconName } from '../Icon';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';

interface BlockedViewProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export default function BlockedView({
  actionLabel,
  onAction,
  ...content
}: BlockedViewProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState {...content}>
          <Button
            label="Back"
            variant="secondary"
            onPress={navigation.goBack}
          />
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
