import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** After a deep link, Back replaces the screen with its parent. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP', 'REPLACE'];

/** Makes Back, in the header or from the system, call `onBack` instead of leaving the screen. */
export function useStepBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
