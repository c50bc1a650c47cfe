// Deletes a saved session after a confirmation, and returns to Statistics.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHistory } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Navigation } from '../../navigation/routes';
import { SPACE } from '../../theme/metrics';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';

interface DeleteSessionButtonProps {
  sessionId: string;
}

export default function DeleteSessionButton({
  sessionId,
}: DeleteSessionButtonProps) {
  const navigation = useNavigation<Navigation>();
  const deleteSession = useHistory(state => state.deleteSession);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await deleteSession(sessionId);
    navigation.popTo('Statistics');
  });

  return (
    <View style={styles.container}>
      {deletion.hasFailed && (
        <Notice
          isError
          message="The session could not be deleted."
          onAction={deletion.run}
        />
      )}
      <Button
        label="Delete session"
        variant="secondaryDestructive"
        disabled={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this session?"
          message="Its note and its time leave the practice log. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.sm } });
