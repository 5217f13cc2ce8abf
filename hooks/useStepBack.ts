import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Makes the header's, the system's and the gesture's Back call `onBack` instead of leaving the screen. */
export function useStepBack(onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
