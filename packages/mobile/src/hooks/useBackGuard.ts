// Intercepts the back button and the back swipe. The screen's own navigation,
// by any other action, still goes through.
import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function useBackGuard(isEnabled: boolean, onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
