import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirmDestructiveAction } from '../ui/prompts';

export type FormStatus = 'editing' | 'saving' | 'saved';

/**
 * Asks before any navigation, system Back included, discards unsaved input. Navigation during a
 * save is ignored: the form closes itself on success and keeps its input on failure.
 */
export function useLeaveGuard(hasUnsavedInput: boolean, getStatus: () => FormStatus): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const status = getStatus();
    if (status === 'saving') return;
    const prompt = {
      title: t('common.discardPrompt.title'),
      message: t('common.discardPrompt.message'),
      cancelLabel: t('common.discardPrompt.keepEditing'),
    };
    if (
      status === 'saved' ||
      (await confirmDestructiveAction(prompt, t('common.discardPrompt.discard')))
    ) {
      navigation.dispatch(data.action);
    }
  });
}
