import { i18n } from '../i18n/i18n';
import { showToast } from '../ui/Toast';

/** Shows "Could not share" for a rejection from one of the share services. */
export function reportShareFailure(error: unknown): void {
  console.warn(error);
  showToast({ message: i18n.t('common.couldNotShare'), isError: true });
}
