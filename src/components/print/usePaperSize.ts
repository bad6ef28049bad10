import { useLocales } from 'expo-localization';
import type { PaperSize } from '../../store/model/printOptions';
import { useInventoryState } from '../../store/state/hooks';
import { getDefaultPaperSize } from './document/pageLayout';

/** Returns the paper that the user chose last, or else the usual paper of the device's region. */
export function usePaperSize(): PaperSize {
  const [{ regionCode }] = useLocales();
  return useInventoryState((state) => state.settings.paperSize) ?? getDefaultPaperSize(regionCode);
}
